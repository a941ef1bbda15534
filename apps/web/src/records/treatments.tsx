import { mdiNeedle } from '@mdi/js';
import type { Attachment } from '@stockbook/domain/model/attachment';
import type { StockRecord } from '@stockbook/domain/model/record';
import {
  describeClearDays,
  treatmentsFilter,
  treatmentStanding,
} from '@stockbook/domain/records/treatment-words';
import { viewRecords } from '@stockbook/protocol/view';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useRead } from '../api/client';
import { format, today } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { farmPath, recordsPath } from '../shell/paths';
import { Icon } from '../ui/art';
import { Section } from '../ui/page';
import { Banner, Failure } from '../ui/states';

const MOST_SHOWN = 3;

export function TreatmentStanding({ record }: { record: StockRecord }): ReactElement {
  const { status, title, message } = treatmentStanding(record, today(), format);
  return (
    <Banner status={status}>
      <strong>{title}.</strong> {message}
    </Banner>
  );
}

/** The latest treatments of a record, a stock type or a location. */
export function Treatments(
  parent: Pick<Attachment, 'parentType' | 'parentId'>,
): ReactElement | null {
  const farmId = useSetup().farm.id;
  const filter = treatmentsFilter(parent);
  const { data, error, refetch } = useRead(viewRecords, { params: { farmId }, query: filter });
  if (error) return <Failure error={error} retry={refetch} />;
  if (!data?.records.length) return null;
  return (
    <Section title="Treatments" actions={<Link to={recordsPath(farmId, filter)}>Show all</Link>}>
      <ul className="ruled">
        {data.records.slice(0, MOST_SHOWN).map((record) => (
          <li key={record.id}>
            <Icon path={mdiNeedle} />
            <p>
              <Link className="row-link" to={farmPath(farmId, `records/${record.id}`)}>
                {record.product}
              </Link>
              <small>
                {format.day(record.date)} · {describeClearDays(record, format)}
              </small>
            </p>
          </li>
        ))}
      </ul>
    </Section>
  );
}
