import { IMPLICIT_PLACE } from '@stockbook/domain/model/location';
import { labelOf } from '@stockbook/files/import/fields';
import { KIND_CHOICES } from '@stockbook/files/import/kind-words';
import type { Question } from '@stockbook/files/import/questions';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { useToday } from '@/services/today';
import { DateField } from '@/ui/date-field';
import { Picker } from '@/ui/picker';
import { Segmented } from '@/ui/segmented';

interface QuestionFieldProps {
  question: Question;
  value: string | undefined;
  onChange: (value: string) => void;
}

export function QuestionField({
  question: { text, answer },
  value,
  onChange,
}: QuestionFieldProps): ReactElement {
  const { setup } = useFarm();
  const today = useToday();
  const field = { label: text, value, onChange };
  if (answer === 'date') return <DateField {...field} max={today} />;
  if (answer === 'kind') return <Picker {...field} options={KIND_CHOICES} />;
  if (Array.isArray(answer)) {
    return answer.length > 2 ? (
      <Picker {...field} options={answer} />
    ) : (
      <Segmented {...field} options={answer} />
    );
  }

  // A name stands for the row, since the import creates a new one only when it goes ahead.
  const rows =
    answer === 'location'
      ? [...setup.locations, { name: IMPLICIT_PLACE, archived: false }]
      : setup.stockTypes;
  const names = new Set([
    ...rows.filter((row) => !row.archived).map((row) => row.name),
    ...(value ? [value] : []),
  ]);
  const options = [...names].map((name) => ({ value: name, label: name }));
  const noun = labelOf(answer).toLowerCase();
  return (
    <Picker {...field} options={options} create={{ noun, save: (name) => Promise.resolve(name) }} />
  );
}
