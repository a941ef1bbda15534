import { matchesSearch } from '@stockbook/domain/values/search';
import { type FarmListing, viewFarms, viewHeadCounts } from '@stockbook/protocol/view';
import type { ReactElement } from 'react';
import { Link, Navigate } from 'react-router';
import { useRead } from '../api/client';
import { format, today } from '../api/locale';
import { appPath, FARMS_PATH, farmPath } from '../shell/paths';
import { useAddress } from '../shell/use-address';
import { SearchField } from '../ui/controls';
import { Page } from '../ui/page';
import { Badge, Empty, Loaded, Loading } from '../ui/states';
import { Header, Table } from '../ui/table';
import { BackupBadge } from './backup-badge';

function FarmRow({
  farm,
  unreconciled,
  lastBackupAt,
  head,
}: FarmListing & { head?: number }): ReactElement {
  return (
    <tr className="roomy">
      <th scope="row">
        <Link className="row-link" to={farmPath(farm.id)}>
          {farm.name}
        </Link>
      </th>
      <td className="figure lead">{head === undefined ? '–' : format.count(head)}</td>
      <td className="figure">
        {unreconciled > 0 && (
          <a
            className="over-row"
            href={appPath(farm.id, '/reconcile')}
            title="Reconcile in the app"
          >
            <Badge status="attention">{format.counted(unreconciled, 'trade')}</Badge>
          </a>
        )}
      </td>
      <td className="figure from-small">
        <BackupBadge at={lastBackupAt} />
      </td>
    </tr>
  );
}

function FarmList({ listings }: { listings: FarmListing[] }): ReactElement {
  const [{ search = '' }, change] = useAddress();
  // Apart from the list, which need not wait for a long history to be replayed.
  const { data: heads } = useRead(viewHeadCounts, { query: { day: today() } });
  if (listings.length === 0) {
    return (
      <Empty
        title="No farms here yet"
        advice="In the Stock Book app, sign in with this email and open More, then Backup & Sync. Each farm shows here once it has been backed up."
      >
        <a className="button primary" href={appPath()}>
          Open the app
        </a>
      </Empty>
    );
  }
  const found = listings.filter(({ farm }) => matchesSearch(farm.name, search));
  return (
    <>
      <div className="tools">
        <SearchField
          label="Search farms"
          value={search}
          onChange={(typed) => change({ search: typed })}
        />
      </div>
      {found.length === 0 ? (
        <Empty
          title="No farm has that name"
          advice="Check the spelling, or try a part of the name."
        />
      ) : (
        <Table label="Farms">
          <thead>
            <tr>
              <Header>Farm</Header>
              <Header className="figure">Head on hand</Header>
              <Header className="figure">To reconcile</Header>
              <Header className="figure from-small">Backup</Header>
            </tr>
          </thead>
          <tbody>
            {found.map((listing) => (
              <FarmRow key={listing.farm.id} {...listing} head={heads?.[listing.farm.id]} />
            ))}
          </tbody>
        </Table>
      )}
    </>
  );
}

export function FarmsPage(): ReactElement {
  const farms = useRead(viewFarms, {});
  const count = farms.data?.length;
  return (
    <Page
      title="Farms"
      subtitle={count ? `${format.counted(count, 'farm')}, as last backed up` : undefined}
    >
      <Loaded query={farms}>{(listings) => <FarmList listings={listings} />}</Loaded>
    </Page>
  );
}

/** With only one farm, there is nothing to pick. */
export function FirstPage(): ReactElement {
  const { data: listings, error } = useRead(viewFarms, {});
  if (!listings)
    return error ? (
      <FarmsPage />
    ) : (
      <div className="page">
        <Loading />
      </div>
    );
  const [only, another] = listings;
  return <Navigate replace to={only && !another ? farmPath(only.farm.id) : FARMS_PATH} />;
}
