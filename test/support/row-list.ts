import { RowList } from '@stockbook/domain/import/row-list';

export function rowListOf(rows) {
  const list = new RowList((index) => rows[index]);
  rows.forEach((row, index) => list.add(row, index));
  return list;
}
