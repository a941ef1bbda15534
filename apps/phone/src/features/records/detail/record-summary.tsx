import type { StockRecord } from '@stockbook/domain/model/record';
import { contactLabel, recordFacts } from '@stockbook/domain/records/facts';
import { isTrade } from '@stockbook/domain/records/kinds';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { Banner } from '@/ui/banner';
import { Block } from '@/ui/block';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { DocketSummary } from '../../dockets/docket-summary';
import { TreatmentLinks, TreatmentStanding } from '../../health/treatment-standing';
import { RecordInXero } from '../../xero/record-in-xero';
import { CountResult } from '../count-result';
import { useBalancesOn } from '../form/use-record-form';
import { useStockMeant } from '../form/use-stock-meant';

function CountFinding({ record }: { record: StockRecord }): ReactElement | undefined {
  const balances = useBalancesOn(record.date, record);
  const { onHandMilli } = useStockMeant(
    record,
    { setup: useFarm().setup, edited: record },
    balances,
  );
  return onHandMilli === undefined ? undefined : (
    <Block>
      <CountResult
        stockTypeId={record.stockTypeId}
        bookMilli={onHandMilli}
        countedMilli={record.quantityMilli}
      />
    </Block>
  );
}

/** Every field of a record. */
export function RecordSummary({ record }: { record: StockRecord }): ReactElement {
  const { setup } = useFarm();
  const facts = recordFacts(record, setup, useFormat());
  const contact = setup.contact(record.contactId);
  const deleted = record.deletedAt !== undefined;
  return (
    <>
      {deleted && (
        <Banner
          inset
          status="attention"
          title="Deleted"
          message="This record no longer counts in stock or reports."
        />
      )}
      {isTrade(record.kind) && <DocketSummary record={record} />}
      <RecordInXero record={record} />
      {record.kind === 'count' && !deleted && <CountFinding record={record} />}
      {record.kind === 'treatment' && !deleted && <TreatmentStanding record={record} />}
      <Section>
        {facts.map(({ label, value }, index) => (
          <ListItem key={index} title={label} value={value} />
        ))}
        {contact && (
          <ListItem
            title={contactLabel(record)}
            value={contact.name}
            onPress={() => router.push(`/contacts/${contact.id}`)}
          />
        )}
      </Section>
      {record.notes ? (
        <Section padded title="Notes">
          <Text selectable>{record.notes}</Text>
        </Section>
      ) : null}
      {record.kind === 'treatment' && <TreatmentLinks record={record} />}
    </>
  );
}
