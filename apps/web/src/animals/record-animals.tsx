import { isMovement } from '@stockbook/domain/animals/movements';
import { countListed } from '@stockbook/domain/animals/readings';
import { movementFacts, showWeight } from '@stockbook/domain/animals/words';
import type { StockRecord } from '@stockbook/domain/model/record';
import { viewRecordAnimals } from '@stockbook/protocol/animals';
import { type ReactElement, useState } from 'react';
import { useRead } from '../api/client';
import { format } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { Facts } from '../ui/facts';
import { Section } from '../ui/page';
import { Loaded } from '../ui/states';
import { AnimalLink } from './animal-link';
import { MovementFiles } from './movement-files';

const FIRST_SHOWN = 8;

/** The animals that a record lists, and its report to the register. */
export function RecordAnimals({ record }: { record: StockRecord }): ReactElement {
  const setup = useSetup();
  const { id: farmId, propertyNumber } = setup.farm;
  const { id: recordId, reportedOn } = record;
  const listed = useRead(viewRecordAnimals, { params: { farmId, recordId } });
  const [most, setMost] = useState(FIRST_SHOWN);
  const count = countListed(record);
  const reported = { label: 'Reported', value: reportedOn ? format.day(reportedOn) : 'Not yet' };
  return (
    <>
      <Section
        title={format.counted(count, 'tagged animal')}
        actions={
          count > most && (
            <button className="button quiet" onClick={() => setMost(count)}>
              Show all
            </button>
          )
        }
      >
        <Loaded query={listed}>
          {(animals) => (
            <ul className="ruled">
              {animals.slice(0, most).map(({ animal, weightMilli }) => (
                <li key={animal.id}>
                  <p>
                    <AnimalLink className="row-link" animal={animal} />
                  </p>
                  <span className="figure">{showWeight(weightMilli, setup, format)}</span>
                </li>
              ))}
            </ul>
          )}
        </Loaded>
      </Section>
      {propertyNumber && isMovement(record) && !record.deletedAt && (
        <Section title="Movement">
          <Facts facts={[...movementFacts(record, setup), reported]} />
          <MovementFiles record={record} />
        </Section>
      )}
    </>
  );
}
