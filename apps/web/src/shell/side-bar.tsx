import {
  mdiBarn,
  mdiClose,
  mdiCow,
  mdiDotsHorizontal,
  mdiFormatListBulleted,
  mdiGavel,
  mdiLogout,
  mdiMapOutline,
  mdiMenu,
  mdiNotebookEditOutline,
  mdiStarOutline,
  mdiTagOutline,
  mdiTrayArrowDown,
  mdiTruckOutline,
  mdiUnfoldMoreHorizontal,
  mdiViewDashboardOutline,
} from '@mdi/js';
import type { Farm } from '@stockbook/domain/model/farm';
import { reportMenu, type ReportName, REPORTS } from '@stockbook/domain/reports/catalogue';
import { ALL_FARMS } from '@stockbook/domain/reports/view/all-farms-view';
import { viewFarms } from '@stockbook/protocol/view';
import { useMutation } from '@tanstack/react-query';
import { Fragment, type ReactElement, useState } from 'react';
import { Link, NavLink, type NavLinkProps, useLocation, useParams } from 'react-router';
import { endSession, useProfile } from '../account/session';
import { useRead } from '../api/client';
import { useFeatures } from '../farms/use-features';
import { EarTag, Hills, Icon } from '../ui/art';
import { appPath, FARMS_PATH, farmPath, SUBSCRIPTION_PATH, TRADING_PATH } from './paths';
import { useAddress } from './use-address';

function Item({
  icon,
  label,
  ...link
}: NavLinkProps & { icon: string; label: string }): ReactElement {
  return (
    <NavLink {...link}>
      <Icon path={icon} />
      {label}
    </NavLink>
  );
}

function FarmItems({ farmId }: { farmId: string }): ReactElement {
  const [{ dates, from, to }] = useAddress();
  // A year end is gone through report by report, so the dates go along.
  const range = from && to ? { from, to } : { dates };
  const uses = useFeatures(farmId);
  const { groups, unused } = reportMenu(uses);
  const { report } = useParams();
  const [showUnused, setShowUnused] = useState(false);
  const reportItem = (name: ReportName): ReactElement => (
    <Item
      key={name}
      to={farmPath(farmId, `reports/${name}`, range)}
      icon={ICON_PATHS[REPORTS[name].icon]}
      label={REPORTS[name].title}
    />
  );
  return (
    <>
      <Item end to={farmPath(farmId)} icon={mdiViewDashboardOutline} label="Dashboard" />
      <Item to={farmPath(farmId, 'stock')} icon={mdiCow} label="Stock" />
      <Item to={farmPath(farmId, 'records')} icon={mdiFormatListBulleted} label="Records" />
      {uses('tags') && (
        <Item to={farmPath(farmId, 'animals')} icon={mdiTagOutline} label="Animals" />
      )}
      {uses('movements') && (
        <Item to={farmPath(farmId, 'movements')} icon={mdiTruckOutline} label="Movements" />
      )}
      <Item to={farmPath(farmId, 'map')} icon={mdiMapOutline} label="Map" />
      {groups.map(({ title, reports }) => (
        <Fragment key={title}>
          <p className="group">{title}</p>
          {reports.map(reportItem)}
        </Fragment>
      ))}
      {unused.length > 0 && (
        <button aria-expanded={showUnused} onClick={() => setShowUnused(!showUnused)}>
          <Icon path={mdiDotsHorizontal} />
          More reports
        </button>
      )}
      {unused.filter((name) => showUnused || name === report).map(reportItem)}
      <Item to={farmPath(farmId, 'downloads', range)} icon={mdiTrayArrowDown} label="Downloads" />
    </>
  );
}

/** The farm in the address, or on a page that has none, the one that was open last. */
function useOpenFarm(): Farm | undefined {
  const { farmId } = useParams();
  const [lastId, setLastId] = useState(farmId);
  if (farmId && farmId !== lastId) setLastId(farmId);
  const { data: listings = [] } = useRead(viewFarms, {});
  return listings.find(({ farm }) => listings.length === 1 || farm.id === lastId)?.farm;
}

export function SideBar(): ReactElement {
  const { email } = useProfile();
  const farm = useOpenFarm();
  const { data: listings = [] } = useRead(viewFarms, {});
  const signOut = useMutation({ mutationFn: endSession });
  // On a narrow screen the bar is a menu, which going anywhere closes.
  const { key } = useLocation();
  const [openAt, setOpenAt] = useState<string>();
  const open = openAt === key;
  return (
    <header className="side-bar" data-open={open}>
      <div className="brand">
        <EarTag />
        Stock Book
        <button aria-expanded={open} onClick={() => setOpenAt(open ? undefined : key)}>
          <Icon path={open ? mdiClose : mdiMenu} />
          Menu
        </button>
      </div>
      <nav aria-label="Main">
        <a className="to-app" href={appPath(farm?.id)}>
          <Icon path={mdiNotebookEditOutline} />
          Open the app
        </a>
        {farm ? (
          <>
            <Link className="farm-switch" to={FARMS_PATH}>
              <span>
                <strong>{farm.name}</strong> <small>All farms</small>
              </span>
              <Icon path={mdiUnfoldMoreHorizontal} />
            </Link>
            <FarmItems farmId={farm.id} />
          </>
        ) : (
          <Item end to={FARMS_PATH} icon={mdiBarn} label="All farms" />
        )}
        <div className="account">
          <p className="group">{email}</p>
          {listings.length > 1 && (
            <Item to={TRADING_PATH} icon={mdiGavel} label={ALL_FARMS.title} />
          )}
          <Item to={SUBSCRIPTION_PATH} icon={mdiStarOutline} label="Subscription" />
          <button disabled={signOut.isPending} onClick={() => signOut.mutate()}>
            <Icon path={mdiLogout} />
            Sign out
          </button>
          {signOut.error && (
            <p role="alert" className="banner error">
              You are still signed in. {signOut.error.message}
            </p>
          )}
        </div>
      </nav>
      <Hills />
    </header>
  );
}
