import type { Cell } from '../sheet/sheet';
import { recognise } from './columns/recognise';
import type { Field } from './fields';
import type { Table } from './table';

/** A code and a digit, the column's name, its format or unit, and whether it is a tag: "F01EID(16)isID". */
const CODED = /^([A-Z][A-Z\d])\d(.*)\(([^()]*)\)(is ?ID|not ?ID)?$/i;

/** Reads the line that a Tru-Test scale writes above its header, which is the same in any language. */
export function readFieldCodes(
  cells: readonly Cell[],
): Pick<Table, 'headers' | 'coded'> | undefined {
  const parts = cells.map((cell) => CODED.exec(String(cell).normalize('NFKC')) ?? []);
  if (!parts.some(([, , , , tag]) => tag)) return undefined;

  const dates = parts.filter(([, , , format = '']) => /^[dmy]+\W[dmy]+\W[dmy]+$/i.test(format));
  // The scale's own columns start with C. Any other date, such as a birth's, is one that was typed in.
  const date = dates.find(([, code = '']) => /^C/i.test(code));
  const fields = parts.map((part): Field | undefined => {
    const [, code = '', name = '', , tag = ''] = part;
    if (/^is/i.test(tag))
      return recognise(name)?.field === 'eid' || /^IDE$/i.test(name) ? 'eid' : 'vid';
    if (/^DW/i.test(code)) return 'averageWeight';
    return part === date ? 'date' : undefined;
  });
  const first = date?.[3]?.[0]?.toLowerCase();
  return {
    headers: parts.map(([, , name = '', unit = '']) =>
      /^(kg|lb)$/i.test(unit) ? `${name} (${unit})` : name,
    ),
    coded: {
      fields,
      dateOrder: first && first !== 'y' ? (first === 'd' ? 'dayFirst' : 'monthFirst') : undefined,
    },
  };
}
