import type { StockRecord } from '@stockbook/domain/model/record';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Block } from '@/ui/block';
import { Section } from '@/ui/section';
import { PricePanel } from '../records/price-panel';
import { TradeBadge } from '../records/trade-badge';
import { LineRow } from './docket-row';
import { NotWhole } from './not-whole';
import { PaymentRow } from './payment-row';
import { useDocket } from './use-docket';

/** The money on a trade's page: every line of its docket, the foot, and whether it has been paid. */
export function DocketSummary({ record }: { record: StockRecord }): ReactElement {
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
        <Section title={`A docket of ${lines.length} lines`}>
          {lines.map((line) => (
            <LineRow
              key={line.id}
              line={line}
              selected={line.id === record.id}
              onPress={() => router.setParams({ id: line.id })}
            />
          ))}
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
