import type { ImportedRow } from '@stockbook/domain/import/imported-row';
import type { RecordKind } from '@stockbook/domain/model/record';
import { DECIMALS } from '@stockbook/domain/model/record-fields/description';
import { isTrade } from '@stockbook/domain/records/kinds';
import { refuse } from '@stockbook/domain/values/refusal';
import { toScaled } from '../sheet/numbers';
import { wordsOf } from '../sheet/sheet';
import { type CellReader, onlyWith } from './cell-reader';
import { hasTag } from './read-animal';
import type { TableRow } from './table';

export const YES = /^(yes|y|true|1|x|✓)$/i;

function readCell(
  reader: CellReader,
  row: TableRow,
  plain: CellReader['plainColumns'][number],
): string | number | true | undefined {
  const { column, label } = plain;
  const text = reader.text(row, column);
  if (!text) return undefined;
  switch (plain.holds) {
    case 'reference':
      return reader.name(row, column);
    case 'day':
      return reader.dayIn(text);
    case 'flag':
      return YES.test(text) || undefined;
    case 'figure': {
      const figure = reader.figure(row, column);
      const ownUnit = new RegExp(`^${plain.unit}s?$`);
      return figure && toScaled(onlyWith(figure, ownUnit).value, DECIMALS[plain.unit]);
    }
    case 'choice': {
      const choices = Object.entries(plain.choices);
      const chosen = choices.find((names) => names.map(wordsOf).includes(wordsOf(text)));
      const allowed = Object.values(plain.choices).join(', ');
      return chosen?.[0] ?? refuse('', `${label} “${text}” must be one of: ${allowed}.`);
    }
    default:
      return reader.texts(row, column).join(column === 'notes' ? '\n' : ', ');
  }
}

/** Beside a tag, Sire is that animal's own. */
function sireOfMating(
  reader: CellReader,
  row: TableRow,
  kind: RecordKind,
): Partial<ImportedRow['fields']> {
  return kind === 'mating' && !hasTag(reader, row) ? { matedTo: reader.name(row, 'sire') } : {};
}

/** The columns that are each one field. `drop` is told of a value that the kind has no place for. */
export function readPlainColumns(
  reader: CellReader,
  row: TableRow,
  kind: RecordKind,
  drop: (label: string) => void,
): { fields: Partial<ImportedRow['fields']>; names: ImportedRow['names'] } {
  const read = { fields: sireOfMating(reader, row, kind), names: {} };
  for (const plain of reader.plainColumns) {
    const value = readCell(reader, row, plain);
    if (value === undefined) continue;
    const into = plain.holds === 'reference' ? read.names : read.fields;
    if (plain.kinds.includes(kind)) Reflect.set(into, plain.field, value);
    else if (
      plain.field === 'pregnantHead' &&
      isTrade(kind) &&
      value === reader.figure(row, 'quantity')?.value
    )
      read.fields.inYoung = true;
    else drop(plain.label);
  }
  return read;
}
