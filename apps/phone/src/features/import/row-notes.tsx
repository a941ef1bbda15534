import { type ReactNode, useState } from 'react';
import { useFormat } from '@/services/device';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';

const FIRST_SHOWN = 10;
const MORE_SHOWN = 100;

export function RowNotes({
  title,
  notes,
}: {
  title: string;
  notes: readonly { row?: number; message: string }[];
}): ReactNode {
  const format = useFormat();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (notes.length === 0) return null;
  return (
    <Section title={title}>
      {notes.slice(0, shown).map(({ row, message }) => (
        <ListItem
          key={[row, message].join()}
          title={row ? `Row ${row}` : 'Already in the book'}
          detail={message}
        />
      ))}
      {notes.length > shown && (
        <ListItem
          title={`${format.count(notes.length - shown)} more`}
          colour="green"
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </Section>
  );
}
