import { choiceOf, choicesFor } from '@stockbook/files/import/columns/choices';
import { labelOf } from '@stockbook/files/import/fields';
import type { Column } from '@stockbook/files/import/table';
import { type ReactNode, useState } from 'react';
import { PickerSheet } from '@/ui/picker-sheet';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';

interface ColumnListProps {
  columns: readonly Column[];
  onAnswer: (key: string, value: string) => void;
}

function meaningOf(column: Column): string {
  const { field, custom } = column;
  const chosen = choiceOf(column);
  if (field)
    return choicesFor(column).find(({ value }) => value === chosen)?.label ?? labelOf(field);
  return custom ? 'Custom field' : 'Left out';
}

export function ColumnList({ columns, onAnswer }: ColumnListProps): ReactNode {
  const [open, setOpen] = useState<Column>();
  if (columns.length === 0) return null;
  return (
    <Section
      title="Columns"
      note="Tap a column to change what it holds. That is remembered for files with these headings."
    >
      {columns.map((column) => (
        <ListItem
          key={column.key}
          title={column.header}
          detail={String(column.sample ?? 'Empty').slice(0, 40)}
          value={meaningOf(column)}
          onPress={() => setOpen(column)}
        />
      ))}
      {open && (
        <PickerSheet
          title={open.header}
          options={choicesFor(open)}
          value={open.custom ? undefined : choiceOf(open)}
          onChange={(value) => onAnswer(open.key, value)}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Section>
  );
}
