import type { UnreconciledDocket } from '@stockbook/device/records/unreconciled';
import { describeDocket, describeLine } from '@stockbook/domain/dockets/describe-line';
import type { RecordInput } from '@stockbook/domain/model/record';
import { KINDS } from '@stockbook/domain/records/kinds';
import type { PropsWithChildren, ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { ListItem, type ListItemProps } from '@/ui/list-item';
import { SecondLine } from '../records/list/record-row';

const NO_PRICE = 'No price yet';

type DocketRowProps = PropsWithChildren<
  UnreconciledDocket & Pick<ListItemProps, 'onPress' | 'href'>
>;

export function DocketRow({ lines, setup, children, ...opens }: DocketRowProps): ReactElement {
  const { title, detail, amount = NO_PRICE } = describeDocket(lines, setup, useFormat());
  return (
    <ListItem icon={KINDS[lines[0].kind].icon} title={title} value={amount} {...opens}>
      <SecondLine parts={[detail]} />
      {children}
    </ListItem>
  );
}

export function LineRow({
  line,
  ...row
}: Omit<ListItemProps, 'title'> & { line: RecordInput }): ReactElement {
  const { title, detail, amount = NO_PRICE } = describeLine(line, useFarm().setup, useFormat());
  return (
    <ListItem {...row} title={title} value={amount}>
      <SecondLine parts={[detail]} />
    </ListItem>
  );
}
