import { mdiFileImportOutline } from '@mdi/js';
import { describeFilter } from '@stockbook/domain/records/filter-choices';
import { filterFromParams, filterParams } from '@stockbook/domain/records/filter-params';
import { RECORD_SORTS, viewRecords } from '@stockbook/protocol/view';
import type { ReactElement } from 'react';
import { Link, Outlet } from 'react-router';
import { useRead } from '../api/client';
import { format } from '../api/locale';
import { DownloadButtons } from '../downloads/download-buttons';
import { useSetup } from '../farms/farm-context';
import { AppLink } from '../shell/app-link';
import type { Params } from '../shell/paths';
import { useAddress } from '../shell/use-address';
import { Page, PrintButton } from '../ui/page';
import { Empty, Loaded } from '../ui/states';
import { FoldedAttachments } from './attachments';
import { FilterTools } from './filter-tools';
import { Pager } from './pager';
import { RecordsTable, type Sorting } from './records-table';

function NoRecords({ narrowed }: { narrowed: boolean }): ReactElement {
  if (!narrowed)
    return (
      <Empty
        title="No records yet"
        advice="Whatever is recorded in the app shows here after its next backup."
      />
    );
  return (
    <Empty title="No records match" advice="Try other dates, or fewer filters.">
      <Link className="button" to=".">
        Show all records
      </Link>
    </Empty>
  );
}

export function RecordsPage(): ReactElement {
  const setup = useSetup();
  const [address, changeAddress] = useAddress();
  const change = (changed: Params): void => changeAddress({ ...changed, after: undefined });
  const filter = filterFromParams(address);
  const sorting: Sorting = {
    sort: RECORD_SORTS.find((name) => name === address.sort) ?? 'date',
    order: address.order === 'asc' ? 'asc' : 'desc',
  };
  const { after } = address;
  const page = useRead(viewRecords, {
    params: { farmId: setup.farm.id },
    query: { ...filterParams(filter), ...sorting, after },
  });

  const shown = sorting.sort === 'net' ? { ...filter, trade: true } : filter;
  const words = describeFilter(shown, setup, format);
  const parents = [setup.stockType(filter.stockTypeId), setup.location(filter.locationId)];
  return (
    <div className="with-panel">
      <Page
        title="Records"
        subtitle={[setup.farm.name, ...words].join(' · ')}
        actions={
          <>
            <AppLink to="/import" icon={mdiFileImportOutline} label="Import" />
            <DownloadButtons report="records" {...filterParams(shown)} />
            <PrintButton />
          </>
        }
      >
        <FilterTools filter={filter} change={change} />
        {parents.map(
          (each) => each && <FoldedAttachments key={each.id} id={each.id} name={each.name} />,
        )}
        <Loaded query={page}>
          {({ records, next }) =>
            records.length === 0 ? (
              <NoRecords narrowed={words.length > 0 || after !== undefined} />
            ) : (
              <>
                <RecordsTable
                  records={records}
                  whole={!after && !next}
                  {...sorting}
                  onSort={(chosen) => change({ ...chosen })}
                />
                <Pager count={records.length} next={page.isPlaceholderData ? undefined : next} />
              </>
            )
          }
        </Loaded>
      </Page>
      <Outlet />
    </div>
  );
}
