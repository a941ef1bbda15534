import { answerTo, type FileQuestion } from '@stockbook/domain/import/file-question';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useFarm } from '@/services/farm';
import { Button } from '@/ui/button';
import { ListItem } from '@/ui/list-item';
import { PickerSheet } from '@/ui/picker-sheet';
import { Section } from '@/ui/section';
import { answerOptions } from './answer-options';
import type { Answering } from './answering';
import { FirstFew } from './first-few';
import type { ImportPreview } from './use-import-preview';

/** What the file is taken to be, and whatever else was assumed. Each can be changed. */
export function HowRead({
  preview,
  answers,
  onAnswer,
}: Answering & { preview: ImportPreview }): ReactNode {
  const { setup } = useFarm();
  const [open, setOpen] = useState<FileQuestion>();
  const { layout, remarks, questions } = preview;
  if (!layout) return null;

  const assumption = (question: FileQuestion): ReactElement => {
    const value = answerTo(question, answers);
    return (
      <ListItem
        key={question.key}
        minor
        title={question.text}
        figure={
          answerOptions(question, value, setup).options.find((each) => each.value === value)?.label
        }
        onPress={() => setOpen(question)}
      />
    );
  };
  return (
    <Section>
      <ListItem
        title={layout.sentence}
        trailing={
          <Button
            variant="quiet"
            label="Change"
            spokenLabel="Change what this file is"
            onPress={() => setOpen(layout.question)}
          />
        }
      />
      {remarks.length > 0 && (
        <ListItem minor icon="information-outline" colour="muted" title={remarks.join(' ')} />
      )}
      <FirstFew items={questions.filter(({ assumed }) => assumed)} show={assumption} />
      {open && (
        <PickerSheet
          title={open.text}
          {...answerOptions(open, answerTo(open, answers), setup)}
          value={answerTo(open, answers)}
          onChange={(value) => onAnswer(open.key, value)}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Section>
  );
}
