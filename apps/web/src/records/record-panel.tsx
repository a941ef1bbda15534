import { mdiCheckAll, mdiClose, mdiPencilOutline } from '@mdi/js';
import {
  describeCountDifference,
  kindLabel,
  recordTitle,
} from '@stockbook/domain/records/describe';
import { contactLabel, recordFacts } from '@stockbook/domain/records/facts';
import { isTrade } from '@stockbook/domain/records/kinds';
import { describeAgo } from '@stockbook/domain/values/format';
import type { Checked } from '@stockbook/protocol/route';
import { viewRecord } from '@stockbook/protocol/view';
import type { ReactElement } from 'react';
import { Link, useLocation, useNavigate, useParams } from 'react-router';
import { RecordAnimals } from '../animals/record-animals';
import { useRead } from '../api/client';
import { format, today } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { AppLink } from '../shell/app-link';
import { recordsPath } from '../shell/paths';
import { Icon } from '../ui/art';
import { Facts } from '../ui/facts';
import { Section } from '../ui/page';
import { Banner, Loaded } from '../ui/states';
import { useKey } from '../ui/use-key';
import { Attachments } from './attachments';
import { RecordHistory } from './record-history';
import { TradeDetails } from './trade-details';
import { Treatments, TreatmentStanding } from './treatments';

function RecordDetails({
  record,
  docket,
  attachments,
  history,
  differenceMilli,
}: Checked<typeof viewRecord, 'reply'>): ReactElement {
  const setup = useSetup();
  const stockType = setup.stockType(record.stockTypeId);
  const contact = setup.contact(record.contactId);
  const dealtWith = contact
    ? [
        {
          label: contactLabel(record),
          value: (
            <Link to={recordsPath(setup.farm.id, { contactId: contact.id })}>{contact.name}</Link>
          ),
        },
      ]
    : [];
  return (
    <>
      <hgroup>
        <h2>{recordTitle(record, setup, format)}</h2>
        <p>
          {kindLabel(record.kind, stockType)} · {describeAgo(record.date, today())}
        </p>
      </hgroup>
      <div className="actions">
        <AppLink to={`/records/${record.id}`} icon={mdiPencilOutline} label="Open in the app" />
        {isTrade(record.kind) && !record.reconciledAt && !record.deletedAt && (
          <AppLink to={`/reconcile/${record.id}`} icon={mdiCheckAll} label="Reconcile" />
        )}
      </div>
      {record.deletedAt !== undefined && (
        <Banner status="attention">
          <strong>Deleted.</strong> This record no longer counts in stock or reports.
        </Banner>
      )}
      {isTrade(record.kind) && <TradeDetails record={record} docket={docket} />}
      {record.kind === 'treatment' && !record.deletedAt && <TreatmentStanding record={record} />}
      {differenceMilli !== undefined && (
        <Banner status={differenceMilli === 0 ? 'good' : 'attention'}>
          {describeCountDifference(differenceMilli, stockType, format)}
        </Banner>
      )}
      <Facts facts={[...recordFacts(record, setup, format), ...dealtWith]} />
      {record.notes && (
        <Section title="Notes">
          <p className="written">{record.notes}</p>
        </Section>
      )}
      {record.animals && <RecordAnimals record={record} />}
      <Treatments parentType="transaction" parentId={record.id} />
      <Attachments attachments={attachments} />
      <RecordHistory record={record} history={history} />
    </>
  );
}

const takeFocus = (panel: HTMLElement | null): void => panel?.focus({ preventScroll: true });

function Panel({ recordId }: { recordId: string }): ReactElement {
  const here = useLocation();
  const navigate = useNavigate();
  const query = useRead(viewRecord, { params: { farmId: useSetup().farm.id, recordId } });
  const close = async (): Promise<void> => {
    await navigate(`..${here.search}`, {
      state: here.state as unknown,
      preventScrollReset: true,
      flushSync: true,
    });
    document.getElementById(recordId)?.focus();
  };
  useKey('Escape', close);
  return (
    <section ref={takeFocus} className="panel" aria-label="Record" tabIndex={-1}>
      <button
        className="button quiet close"
        aria-label="Close the record"
        aria-keyshortcuts="Escape"
        onClick={() => void close()}
      >
        <Icon path={mdiClose} />
      </button>
      <Loaded query={query}>{(found) => <RecordDetails {...found} />}</Loaded>
    </section>
  );
}

/** A record, beside the list that it was opened from. */
export function RecordPanel(): ReactElement {
  const { recordId = '' } = useParams();
  return <Panel key={recordId} recordId={recordId} />;
}
