import { mdiArchiveOutline, mdiBriefcaseOutline, mdiFormatListBulleted } from '@mdi/js';
import { PACK, reportMenu, REPORTS } from '@stockbook/domain/reports/catalogue';
import { showRange } from '@stockbook/domain/reports/view/show-value';
import { unlocksFeatures } from '@stockbook/protocol/billing';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useProfile } from '../account/session';
import { DOWNLOADS_ARE_PAID } from '../account/subscription-page';
import { format } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { useFeatures } from '../farms/use-features';
import { RangeTools, useRange } from '../reports/range';
import { SUBSCRIPTION_PATH } from '../shell/paths';
import { Icon } from '../ui/art';
import { Page, Section } from '../ui/page';
import { Banner } from '../ui/states';
import { DownloadButtons, type WantedFile } from './download-buttons';

function FileRow({
  icon,
  purpose,
  ...wanted
}: WantedFile & Record<'icon' | 'purpose', string>): ReactElement {
  return (
    <li>
      <Icon path={icon} />
      <p>
        <strong>{wanted.title}</strong>
        <small>{purpose}</small>
      </p>
      <div className="actions">
        <DownloadButtons {...wanted} />
      </div>
    </li>
  );
}

export function DownloadsPage(): ReactElement {
  const { farm } = useSetup();
  const { range } = useRange(farm);
  const { groups, unused } = reportMenu(useFeatures(farm.id));
  const unlocked = unlocksFeatures(useProfile().subscription);
  return (
    <Page title="Downloads" subtitle={`${farm.name} · a PDF for the bank, a CSV for a spreadsheet`}>
      {!unlocked && (
        <Banner
          status="attention"
          action={
            <Link className="button primary" to={SUBSCRIPTION_PATH}>
              See the plan
            </Link>
          }
        >
          {DOWNLOADS_ARE_PAID}
        </Banner>
      )}
      <RangeTools farm={farm} />
      <Section title={showRange(format, range)}>
        <ul className="ruled">
          <FileRow
            report="pack"
            icon={mdiBriefcaseOutline}
            title={PACK.title}
            purpose={PACK.purpose}
            {...range}
          />
          {[...groups.flatMap(({ reports }) => reports), ...unused].map((report) => (
            <FileRow
              key={report}
              report={report}
              icon={ICON_PATHS[REPORTS[report].icon]}
              title={REPORTS[report].title}
              purpose={REPORTS[report].purpose}
              {...range}
            />
          ))}
          <FileRow
            report="records"
            icon={mdiFormatListBulleted}
            title="Records in these dates"
            purpose="One row for each record"
            {...range}
          />
        </ul>
      </Section>
      <Section title="The whole book">
        <ul className="ruled">
          <FileRow
            report="records"
            icon={mdiArchiveOutline}
            title="All records"
            purpose="From the first day on. The app can import this CSV again."
          />
        </ul>
      </Section>
    </Page>
  );
}
