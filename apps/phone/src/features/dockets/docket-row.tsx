import type { UnreconciledDocket } from '@stockbook/device/records/unreconciled';
import { describeDocket } from '@stockbook/domain/dockets/describe-line';
import { KINDS } from '@stockbook/domain/records/kinds';
import type { PropsWithChildren, ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { ListItem } from '@/ui/list-item';
import { SecondLine } from '../records/list/record-row';

type DocketRowProps = PropsWithChildren<UnreconciledDocket & { onPress: () => void }>;

export function DocketRow({ lines, setup, onPress, children }: DocketRowProps): ReactElement {
  const { title, detail, amount = 'No price yet' } = describeDocket(lines, setup, useFormat());
  return (
    <ListItem icon={KINDS[lines[0].kind].icon} title={title} value={amount} onPress={onPress}>
      <SecondLine parts={[detail]} />
      {children}
    </ListItem>
  );
}
