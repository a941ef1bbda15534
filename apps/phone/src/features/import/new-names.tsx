import type { ImportPlan } from '@stockbook/device/import/plan-import';
import {
  HEAD,
  IS_NEW,
  nameAnswerKey,
  type NewName,
  NOUNS,
  unitAnswerKey,
} from '@stockbook/domain/import/new-names';
import { unitOf } from '@stockbook/domain/model/stock-type';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useFarm } from '@/services/farm';
import { Button } from '@/ui/button';
import { ListItem } from '@/ui/list-item';
import { Picker } from '@/ui/picker';
import { Section } from '@/ui/section';
import type { Answering } from './answering';
import { FirstFew } from './first-few';
import { QuestionField } from './question-field';

type NewNamesProps = Answering & { plan: ImportPlan };

function Name({
  table,
  name,
  unit,
  plan,
  answers,
  onAnswer,
}: NewName & NewNamesProps): ReactElement {
  const { setup } = useFarm();
  const [open, setOpen] = useState(false);
  const [nameKey, unitKey] = [nameAnswerKey(table, name), unitAnswerKey(name)];
  const meant = answers[nameKey] ?? IS_NEW;
  const stockType =
    table === 'stockTypes' && plan.setupChanges.stockTypes.find((each) => each.name === name);
  const asNew = `New ${NOUNS[table]}`;
  const change = !open && (unit ?? setup[table].length > 0) && (
    <Button
      variant="quiet"
      label="Change"
      spokenLabel={`Change ${name}`}
      onPress={() => setOpen(true)}
    />
  );
  return (
    <ListItem
      title={name}
      detail={
        meant === IS_NEW
          ? asNew + (stockType ? `, in ${unitOf(stockType)}` : '')
          : `Read as ${meant}`
      }
      trailing={change}
    >
      {open && setup[table].length > 0 && (
        <Picker
          label={`“${name}” is`}
          options={[
            { value: IS_NEW, label: asNew },
            ...setup[table].map((row) => ({ value: row.name, label: row.name })),
          ]}
          value={meant}
          onChange={(value) => onAnswer(nameKey, value)}
        />
      )}
      {open && unit && meant === IS_NEW && (
        <QuestionField
          question={{ key: unitKey, text: 'Counted in', answer: 'unit' }}
          value={answers[unitKey] ?? HEAD}
          onChange={(value) => onAnswer(unitKey, value)}
        />
      )}
    </ListItem>
  );
}

/** Each name that the farm lacks, which the user can match to one that it has. */
export function NewNames(props: NewNamesProps): ReactNode {
  const { newNames } = props.plan;
  if (newNames.length === 0) return null;
  return (
    <Section title="New names">
      <FirstFew
        items={newNames}
        show={(each) => <Name key={each.table + each.name} {...each} {...props} />}
      />
    </Section>
  );
}
