import { readingsOf } from '@stockbook/domain/animals/readings';
import type { StockRecord } from '@stockbook/domain/model/record';
import { ONE_MILLI } from '@stockbook/domain/values/decimal';
import { type ReactElement, useMemo } from 'react';
import { useFormat } from '@/services/device';
import { Loaded } from '@/ui/states';
import { AnimalsSection } from './animals-section';
import { useHerd } from './use-herd';

/** The animals that a record lists, each with the weight that it had there. */
export function RecordAnimals({ record }: { record: StockRecord }): ReactElement {
  const format = useFormat();
  const readings = useMemo(() => readingsOf(record), [record]);
  const unlisted = record.quantityMilli / ONE_MILLI - readings.length;
  return (
    <Loaded query={useHerd()}>
      {(herd) => (
        <AnimalsSection
          title={format.counted(readings.length, 'tagged animal')}
          note={unlisted > 0 ? `And ${format.count(unlisted)} not named by tag.` : undefined}
          animals={readings.flatMap(({ id, weightMilli }) => {
            const now = herd.get(id);
            return now ? { ...now, weightMilli, gainMilli: undefined } : [];
          })}
        />
      )}
    </Loaded>
  );
}
