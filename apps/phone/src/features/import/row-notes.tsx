import type { RowNote } from '@stockbook/domain/import/imported-row';
import type { Grid } from '@stockbook/files/import/grid';
import { type SharedNote, shareNotes } from '@stockbook/files/import/shared-notes';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useFormat } from '@/services/device';
import { Button } from '@/ui/button';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import type { Answering } from './answering';
import { FirstFew } from './first-few';
import { QuestionField } from './question-field';

type Correcting = Partial<Pick<Answering, 'onAnswer'>>;

function Note({
  note: { rows, message, correction },
  onAnswer,
}: Correcting & { note: SharedNote }): ReactElement {
  const [open, setOpen] = useState(false);
  const [value, setValue] = useState<string>();
  const start = correction && !open && (
    <Button
      variant="quiet"
      label="Correct"
      spokenLabel={`Correct ${rows}`}
      onPress={() => setOpen(true)}
    />
  );
  return (
    <ListItem title={rows} detail={message} trailing={start}>
      {correction && open && (
        <>
          <QuestionField question={correction} value={value} onChange={setValue} />
          <Button
            variant="secondary"
            label="Use this"
            disabled={!value}
            onPress={() => onAnswer?.(correction.key, value ?? '')}
          />
        </>
      )}
    </ListItem>
  );
}

interface RowNotesProps extends Correcting {
  title: string;
  notes: readonly RowNote[] | undefined;
  /** With these, a problem can be corrected where it is listed. */
  grids?: readonly Grid[];
}

export function RowNotes({ title, notes, grids, onAnswer }: RowNotesProps): ReactNode {
  const format = useFormat();
  const shared = useMemo(() => shareNotes(notes ?? [], format, grids), [notes, format, grids]);
  if (shared.length === 0) return null;
  return (
    <Section title={title}>
      <FirstFew
        items={shared}
        show={(note) => <Note key={note.rows + note.message} note={note} onAnswer={onAnswer} />}
      />
    </Section>
  );
}
