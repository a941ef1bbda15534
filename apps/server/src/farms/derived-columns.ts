import type { StockRecord } from '@stockbook/domain/model/record';
import type { Row } from '@stockbook/domain/model/row';
import { RECORDS, type TableName } from '@stockbook/domain/model/tables';
import { tradeAmounts } from '@stockbook/domain/pricing/price';
import { ownWords, searchedTotals } from '@stockbook/domain/records/conditions';
import { isTrade } from '@stockbook/domain/records/kinds';
import type { Column } from './columns';

export interface DerivedColumn extends Column {
  of(row: Row): string | number | undefined;
}

const OF_RECORDS: DerivedColumn[] = [
  {
    field: 'netCents',
    name: 'net_cents',
    type: 'bigint',
    required: false,
    of: (record: StockRecord) => (isTrade(record.kind) ? tradeAmounts(record).netCents : undefined),
  },
  {
    field: 'grossCents',
    name: 'gross_cents',
    type: 'bigint',
    required: false,
    of: (record: StockRecord) => searchedTotals(record)[0],
  },
  { field: 'words', name: 'words', type: 'text', required: true, of: ownWords },
];

/** What the domain works out as a row is stored, so that SQL can sort, add up and search by it. */
export function derivedColumns(table: TableName): readonly DerivedColumn[] {
  return table === RECORDS ? OF_RECORDS : [];
}
