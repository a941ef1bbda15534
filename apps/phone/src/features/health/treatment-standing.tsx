import { farmSetup } from '@stockbook/device/device';
import { ledgerSource } from '@stockbook/device/ledger/source';
import { findRecord } from '@stockbook/device/records/recent-records';
import type { StockRecord } from '@stockbook/domain/model/record';
import { treatmentStanding } from '@stockbook/domain/records/treatment-words';
import { describeTreated, treatmentRegister } from '@stockbook/domain/reports/treatments';
import type { ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { useFarmQuery } from '@/services/farm-query';
import { useToday } from '@/services/today';
import { Banner } from '@/ui/banner';
import { Block } from '@/ui/block';
import { Section } from '@/ui/section';
import { RecordRow } from '../records/list/record-row';

interface TreatmentProps {
  record: StockRecord;
}

/** When a treatment clears, and what it covered. */
export function TreatmentStanding({ record }: TreatmentProps): ReactElement {
  const format = useFormat();
  const { message, ...standing } = treatmentStanding(record, useToday(), format);
  const { data: covered } = useFarmQuery(
    ['covered', record.id, record.date],
    async (device, farmId) => {
      const setup = await farmSetup(device, farmId);
      const day = { from: record.date, to: record.date };
      const { treatments } = await treatmentRegister(ledgerSource(device, farmId), day, setup);
      const entry = treatments.find(({ id, treated }) => id === record.id && treated.length > 0);
      return entry ? describeTreated(entry, setup) : null;
    },
  );
  const all = `All ${covered ? format.count(covered.head) : '…'} head were treated.`;
  return (
    <Block>
      {covered === null ? (
        <Banner
          status="attention"
          title="It covers no stock"
          message="None of that stock was there then. Check the date and the location."
        />
      ) : (
        <Banner {...standing} message={record.quantityMilli ? message : `${message}\n${all}`} />
      )}
    </Block>
  );
}

/** The record that a treatment was started from, and the one that took its product from the shed. */
export function TreatmentLinks({ record }: TreatmentProps): ReactElement | null {
  const ids = [record.startedFromId, record.productUseId].filter((id) => id !== undefined);
  const { data = [] } = useFarmQuery(['linked', ids], (device, farmId) =>
    Promise.all(ids.map((id) => findRecord(device, farmId, id))),
  );
  const linked = data.flatMap((each) => (each && !each.deletedAt ? each : []));
  if (linked.length === 0) return null;
  return (
    <Section title="Goes with">
      {linked.map((each) => (
        <RecordRow key={each.id} record={each} />
      ))}
    </Section>
  );
}
