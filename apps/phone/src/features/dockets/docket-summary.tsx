import { describeLine } from '@stockbook/domain/dockets/describe-line';
import type { StockRecord } from '@stockbook/domain/model/record';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { Block } from '@/ui/block';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { PricePanel } from '../records/price-panel';
import { TradeBadge } from '../records/trade-badge';
import { NotWhole } from './not-whole';
import { PaymentRow } from './payment-row';
import { useDocket } from './use-docket';

/** The money on a trade's page: every line of its docket, the foot, and whether it has been paid. */
export function DocketSummary({ record }: { record: StockRecord }): ReactElement {
  const [{ setup }, format] = [useFarm(), useFormat()];
  const { data } = useDocket(record);
  const docket = record.deletedAt ? undefined : data;
  const lines = record.docketId ? (docket?.lines ?? []) : [record];
  const whole = (docket?.state ?? 'whole') === 'whole';
  return (
    <>
      {!record.deletedAt && (
        <Block>
          <TradeBadge record={record} />
          {docket && <NotWhole docket={docket} />}
        </Block>
      )}
      {lines.length > 1 && (
        <Section title={`A docket of ${format.counted(lines.length, 'line')}`}>
          {lines.map((line) => {
            const { amount = 'No price yet', ...words } = describeLine(line, setup, format);
            const here = line.id === record.id;
            const show = (): void => router.setParams({ id: line.id });
            return (
              <ListItem key={line.id} {...words} value={amount} selected={here} onPress={show} />
            );
          })}
        </Section>
      )}
      {whole && lines.some((line) => line.priceMode ?? line.fees) && (
        <Block>
          <PricePanel lines={lines} record={record.docketId ? undefined : record} />
        </Block>
      )}
      {whole && !record.deletedAt && (record.reconciledAt ?? record.unpaid ?? record.paidOn) && (
        <PaymentRow lines={lines} />
      )}
    </>
  );
}
