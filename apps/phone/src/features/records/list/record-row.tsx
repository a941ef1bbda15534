import type { StockRecord } from '@stockbook/domain/model/record';
import { describeRecord } from '@stockbook/domain/records/describe';
import { isTrade, KINDS } from '@stockbook/domain/records/kinds';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { Badge } from '@/ui/badge';
import { ListItem } from '@/ui/list-item';
import { Text } from '@/ui/text';
import { TradeBadge } from '../trade-badge';

interface RecordRowProps {
  record: StockRecord;
  /** False under a heading that gives the date. */
  dated?: boolean;
  /** False on the contact's own screen. */
  namesContact?: boolean;
}

/** One of the open farm's records in a list. A tap opens it. */
export function RecordRow({
  record,
  dated = true,
  namesContact = true,
}: RecordRowProps): ReactElement {
  const format = useFormat();
  const described = namesContact ? record : { ...record, contactId: undefined };
  const { title, detail, amount } = describeRecord(described, useFarm().setup, format);
  return (
    <ListItem
      icon={KINDS[record.kind].icon}
      title={title}
      value={amount}
      href={`/records/${record.id}`}
    >
      <SecondLine parts={[dated && format.day(record.date), detail]} />
      {record.deletedAt ? (
        <Badge status="error" label="Deleted" />
      ) : (
        isTrade(record.kind) && !record.reconciledAt && <TradeBadge record={record} />
      )}
    </ListItem>
  );
}

/** Runs under the amount as well, where a row's own second line would wrap beside it. */
export function SecondLine({
  parts,
}: {
  parts: (string | false | undefined)[];
}): ReactElement | null {
  // A word joiner keeps a reference such as KS-3399 on one line.
  const line = parts
    .filter(Boolean)
    .join(' · ')
    .replace(/-(?=\d)/g, '-\u2060');
  return line ? (
    <Text variant="detail" style={styles.close}>
      {line}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({ close: { marginTop: -8 } });
