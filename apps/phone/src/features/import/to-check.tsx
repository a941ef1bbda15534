import type { Question } from '@stockbook/domain/corrections/question';
import type { ReactElement } from 'react';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { FirstFew } from './first-few';

/** Something that a form would ask of these records, and that importing will. */
export function ToCheck({ question: { title, notes } }: { question: Question }): ReactElement {
  return (
    <Section title={title}>
      <FirstFew
        items={notes}
        show={({ row, text, recordId }) => (
          <ListItem
            key={recordId + text}
            title={row ? `Row ${row}` : 'In the book'}
            detail={text}
          />
        )}
      />
    </Section>
  );
}
