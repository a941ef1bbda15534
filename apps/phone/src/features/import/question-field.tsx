import type { FileQuestion } from '@stockbook/domain/import/file-question';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFarm } from '@/services/farm';
import { useToday } from '@/services/today';
import { Chip, ChipRow } from '@/ui/chips';
import { DateField } from '@/ui/date-field';
import { Picker } from '@/ui/picker';
import { Segmented } from '@/ui/segmented';
import { TextField } from '@/ui/text-field';
import { answerOptions } from './answer-options';

interface QuestionFieldProps {
  question: FileQuestion;
  value: string | undefined;
  /** The answer for the last file like this one. */
  lastTime?: string;
  onChange: (value: string) => void;
}

export function QuestionField({
  question,
  value,
  lastTime,
  onChange,
}: QuestionFieldProps): ReactElement {
  const { setup, format } = useFarm();
  const today = useToday();
  const { text, answer } = question;
  const field = { label: text, value, onChange };
  const list = answerOptions(question, value, setup);

  const input = (): ReactElement => {
    if (answer === 'date') return <DateField {...field} max={today} />;
    if (answer === 'text') return <TextField {...field} />;
    if (list.create ?? list.options.length > 2) return <Picker {...field} {...list} />;
    return <Segmented {...field} options={list.options} />;
  };
  const labelOf = (offer: string): string | undefined => {
    if (answer === 'date') return format.day(offer);
    return list.create ? offer : list.options.find((each) => each.value === offer)?.label;
  };
  const offer = value ? undefined : (lastTime ?? question.offered);
  const label = offer && labelOf(offer);
  return (
    <View style={styles.field}>
      {input()}
      {label ? (
        <ChipRow>
          <Chip
            icon={lastTime ? 'history' : 'lightbulb-on-outline'}
            label={lastTime ? `${label}, as last time` : label}
            onPress={() => onChange(offer)}
          />
        </ChipRow>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8 } });
