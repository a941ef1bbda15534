import { mdiBellOutline } from '@mdi/js';
import { agenda, describeWhen } from '@stockbook/domain/alarms/agenda';
import { REPEAT_LABELS } from '@stockbook/domain/alarms/occurrences';
import type { Alarm } from '@stockbook/domain/model/alarm';
import type { StockRecord } from '@stockbook/domain/model/record';
import { describeRecord } from '@stockbook/domain/records/describe';
import { KINDS } from '@stockbook/domain/records/kinds';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { format } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { farmPath } from '../shell/paths';
import { Icon } from '../ui/art';
import { Section } from '../ui/page';
import { Badge } from '../ui/states';

const MOST_ALARMS = 5;
const MOST_RECORDS = 7;

export function Alarms({ alarms }: { alarms: Alarm[] }): ReactElement {
  const now = Date.now();
  const pending = agenda(alarms, now).filter(({ state }) => state !== 'done');
  return (
    <Section title="Alarms">
      {pending.length === 0 && <p className="nothing">No alarms are set. Add them in the app.</p>}
      <ul className="ruled">
        {pending.slice(0, MOST_ALARMS).map(({ alarm, state, at }) => (
          <li key={alarm.id}>
            <Icon path={mdiBellOutline} />
            <p>
              <strong>{alarm.title}</strong>
              <small>
                {describeWhen(at, now, format)}
                {alarm.repeat !== 'none' && ` · ${REPEAT_LABELS[alarm.repeat]}`}
              </small>
            </p>
            {state === 'overdue' && <Badge status="attention">Overdue</Badge>}
            {state === 'snoozed' && <Badge status="neutral">Snoozed</Badge>}
          </li>
        ))}
        {pending.length > MOST_ALARMS && (
          <li className="muted">{format.count(pending.length - MOST_ALARMS)} more in the app</li>
        )}
      </ul>
    </Section>
  );
}

export function LatestRecords({ records }: { records: StockRecord[] }): ReactElement {
  const setup = useSetup();
  const path = farmPath(setup.farm.id, 'records');
  return (
    <Section title="Latest records" actions={<Link to={path}>All records</Link>}>
      <ul className="ruled">
        {records.slice(0, MOST_RECORDS).map((record) => {
          const { title, detail, amount } = describeRecord(record, setup, format);
          return (
            <li key={record.id}>
              <Icon path={ICON_PATHS[KINDS[record.kind].icon]} />
              <p>
                <Link className="row-link" to={`${path}/${record.id}`}>
                  {title}
                </Link>
                <small>
                  {format.day(record.date)}
                  {detail && ` · ${detail}`}
                </small>
              </p>
              {amount && <strong className="figure">{amount}</strong>}
            </li>
          );
        })}
      </ul>
    </Section>
  );
}
