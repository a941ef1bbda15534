import { listRecords } from '@stockbook/device/records/list-records';
import { findRecord } from '@stockbook/device/records/recent-records';
import { describeRecord, recordTitle } from '@stockbook/domain/records/describe';
import { KINDS } from '@stockbook/domain/records/kinds';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { Field, FieldButton } from '@/ui/field';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { SearchField } from '@/ui/text-field';

interface RecordLinkProps {
  /** A record's id, or '' for none. */
  value: string | undefined;
  onChange: (recordId: string) => void;
}

const LABEL = 'Linked record';
const LISTED = 30;

function RecordSheet({
  value,
  onChange,
  onClose,
}: RecordLinkProps & { onClose: () => void }): ReactElement {
  const { setup, format } = useFarm();
  const [search, setSearch] = useState('');
  const found = useFarmQuery(
    ['records-to-link', search],
    (device, farmId) => listRecords(device, farmId, { search }, { size: LISTED }),
    { keepPrevious: true },
  );
  const choose = (id: string): void => {
    onClose();
    onChange(id);
  };
  return (
    <Sheet title={LABEL} tall onClose={onClose}>
      <Block style={{ paddingBottom: 12 }}>
        <SearchField label="Search records" value={search} onChange={setSearch} />
      </Block>
      <Loaded query={found}>
        {({ records, next }) => (
          <Section
            note={
              records.length === 0 ? 'No records found.' : next && 'Search to find an older record.'
            }
          >
            <ListItem title="None" selected={!value} onPress={() => choose('')} />
            {records.map((record) => {
              const { title, detail } = describeRecord(record, setup, format);
              const { id, kind, date } = record;
              return (
                <ListItem
                  key={id}
                  icon={KINDS[kind].icon}
                  title={title}
                  detail={[format.day(date), detail].filter(Boolean).join(' · ')}
                  selected={id === value}
                  onPress={() => choose(id)}
                />
              );
            })}
          </Section>
        )}
      </Loaded>
    </Sheet>
  );
}

export function RecordLinkField({ value, onChange }: RecordLinkProps): ReactElement {
  const { setup, format } = useFarm();
  const [open, setOpen] = useState(false);
  const { data: record } = useFarmQuery(
    ['linked-record', value],
    async (device, farmId) => (await findRecord(device, farmId, value ?? '')) ?? null,
  );
  const shown = record
    ? `${recordTitle(record, setup, format)}, ${record.deletedAt ? 'deleted' : format.day(record.date)}`
    : 'None';
  return (
    <Field label={LABEL} hint={record ? undefined : 'Optional. Tapping the alarm opens it.'}>
      <FieldButton
        label={LABEL}
        shown={shown}
        empty={!record}
        invalid={false}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {record && !record.deletedAt && (
        <Button
          label="Open the record"
          variant="quiet"
          style={{ alignSelf: 'flex-start' }}
          onPress={() => router.push(`/records/${record.id}`)}
        />
      )}
      {open && <RecordSheet {...{ value, onChange }} onClose={() => setOpen(false)} />}
    </Field>
  );
}
