import type { Parent } from '@stockbook/device/attachments/save-attachment';
import { treatmentsOn } from '@stockbook/device/records/read-treatments';
import type { StockRecord } from '@stockbook/domain/model/record';
import { describePlaces, recordTitle } from '@stockbook/domain/records/describe';
import { treatmentsFilter } from '@stockbook/domain/records/treatment-words';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { Section } from '@/ui/section';
import { TreatmentRow } from './treatment-row';

const MOST_SHOWN = 3;

function useLatestTreatments(parent: Parent): StockRecord[] {
  const { data = [] } = useFarmQuery(['treatments', parent.parentId], (device, farmId) =>
    treatmentsOn(device, farmId, parent, MOST_SHOWN + 1),
  );
  return data;
}

/** Goes beside a link to the parent's screen, which then opens whole, with nothing to jump. */
export function ReadTreatmentsAhead(parent: Parent): null {
  useLatestTreatments(parent);
  return null;
}

/** The latest treatments of a record, a stock type or a location. */
export function TreatmentsSection(parent: Parent): ReactElement | null {
  const { setup, format } = useFarm();
  const treatments = useLatestTreatments(parent);
  if (treatments.length === 0) return null;
  const showAll = {
    label: 'Show all',
    spokenLabel: 'Show all treatments',
    onPress: () => router.push({ pathname: '/records', params: treatmentsFilter(parent) }),
  };
  return (
    <Section title="Treatments" action={treatments.length > MOST_SHOWN ? showAll : undefined}>
      {treatments.slice(0, MOST_SHOWN).map((each) => (
        <TreatmentRow
          key={each.id}
          treatment={each}
          stock={[recordTitle(each, setup, format), each.mob, describePlaces(each, setup)]}
        />
      ))}
    </Section>
  );
}
