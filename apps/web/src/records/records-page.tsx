import { filterFromParams, filterParams } from '@stockbook/domain/records/filter-params';
import { RECORD_SORTS, viewRecords } from '@stockbook/protocol/view';
import type { ReactElement } from 'react';
import { Link, Outlet } from 'react-router';
import { useRead } from '../api/client';
import { DownloadButtons } from '../downloads/download-buttons';
import { useSetup } from '../farms/farm-context';
import type { Params } from '../shell/paths';
import { useAddress } from '../shell/use-address';
import { Page, PrintButton } from '../ui/page';
import { Empty, Loaded } from '../ui/states';
import { describeFilter, FilterTools } from './filter-tools';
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

  const tradesOnly = sorting.sort === 'net';
  const { from, to, ...otherFilters } = filter;
  const given = (parts: object): boolean => Object.values(parts).some((part) => part !== undefined);
  // A file holds every record in its dates, so it is offered only when the page shows just those.
  const sameAsFile = !tradesOnly && !given(otherFilters);
  const words = [
    setup.farm.name,
    ...(tradesOnly ? ['Sales and purchases only'] : []),
    ...describeFilter(filter, setup),
  ];
  return (
    <div className="with-panel">
      <Page
        title="Records"
        subtitle={words.join(' · ')}
        actions={
          <>
            {sameAsFile && <DownloadButtons report="records" from={from} to={to} />}
            <PrintButton />
          </>
        }
      >
        <FilterTools filter={filter} change={change} />
        <Loaded query={page}>
          {({ records, next }) =>
            records.length === 0 ? (
              <NoRecords narrowed={tradesOnly || given({ ...filter, after })} />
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
