import { RECORD_KINDS } from '@stockbook/domain/model/record';
import { KINDS } from '@stockbook/domain/records/kinds';
import { refuse } from '@stockbook/domain/values/refusal';
import { wordsOf } from '../../sheet/sheet';
import { type CellReader, type Figure, refuseBelowZero } from '../cell-reader';
import { columnOf, type Grid, textIn } from '../grid';
import { KIND_CHOICES, kindOf, kindsIn } from '../kind-words';
import { answerKey, LEAVE_OUT } from '../questions';
import { ask, type Reading } from '../reading';
import type { TableRow } from '../table';
import { type Count, recordEachCount } from './counts';
import type { Layout } from './layout';

type Way = 'in' | 'out';

const MOST_REMARKS_ASKED = 12;

/** A row's words, the likeliest to say what happened first. */
function remarkReader({ columns }: Grid): (row: TableRow) => string[] {
  const worded = ['kind', 'notes', 'cause', undefined, 'reference'].flatMap((field) =>
    columns.filter((column) => column.field === field),
  );
  return (row) => worded.map((column) => textIn(row, column)).filter((text) => /\p{L}/u.test(text));
}

/** Reads the numbers under In and Out. The row's words say which kind each is, or else the user does. */
export function movementReader(
  grid: Grid,
  reading: Reading,
): (row: TableRow, reader: CellReader) => Count[] {
  const remarksIn = remarkReader(grid);
  const asked = new Set<string>();

  const askKind = (way: Way, header: string, remark = ''): string | undefined => {
    const key = answerKey.kindWord(`${wordsOf(remark)} ${way}`);
    if (remark && asked.size < MOST_REMARKS_ASKED) asked.add(key);
    const answer = [
      ...KIND_CHOICES.filter(({ value }) => KINDS[value].effect === way),
      { value: LEAVE_OUT, label: 'Leave these out' },
    ];
    if (asked.has(key)) {
      return ask(reading, {
        key,
        text: `What kind of record is “${remark}”, under ${header}?`,
        answer,
      });
    }
    const text = `Where a row does not say, what kind of record is a number under ${header}?`;
    return ask(reading, { key: answerKey.wholeFile(way), text, answer });
  };

  const countOf = (row: TableRow, way: Way, { column }: Figure): Count[] => {
    const remarks = remarksIn(row);
    const [kind, rival] =
      remarks
        .map((remark) =>
          kindsIn(remark).filter(
            (each) => KINDS[each].effect === way && KINDS[each].whose !== 'others',
          ),
        )
        .find((kinds) => kinds.length > 0) ?? [];
    const cell = row.cell(column.index);
    if (kind && !rival) return [{ kind, cell }];
    const answer = askKind(way, column.header, remarks[0]);
    if (answer !== LEAVE_OUT) return [{ kind: RECORD_KINDS.find((each) => each === answer), cell }];
    reading.leftOut.push({ row: row.row, message: `You chose to leave its ${column.header} out.` });
    return [];
  };

  return (row, reader) =>
    (['in', 'out', 'change'] as const).flatMap((field) =>
      reader.signedFigures(row, field).flatMap((figure) => {
        if (field === 'in') refuseBelowZero(figure);
        const way = field === 'out' || figure.value < 0 ? 'out' : 'in';
        return figure.value === 0 ? [] : countOf(row, way, figure);
      }),
    );
}

export const IN_AND_OUT: Layout = {
  label: 'In, Out and Balance',
  sentence: 'This is a book of stock in and out. Each row’s words say what happened.',
  needs: ['in', 'out', 'change'],
  fits: () => true,
  toRecordsSheet(grid, reading) {
    const movementsIn = movementReader(grid, reading);
    const remarksIn = remarkReader(grid);
    const balance = columnOf(grid, 'balance');
    return recordEachCount(grid, reading, (row, reader) => {
      const movements = movementsIn(row, reader);
      const hasNumber = (['in', 'out', 'change'] as const).some((field) =>
        reader.signedFigures(row, field).some(({ value }) => value),
      );
      if (hasNumber) return movements;
      // A balance alone is where the book starts, or a count.
      const remarks = remarksIn(row);
      const [kind = 'opening'] = remarks.flatMap((text) => kindOf(wordsOf(text)) ?? kindsIn(text));
      if (kind !== 'opening' && ['in', 'out'].includes(KINDS[kind].effect)) {
        refuse(KINDS[kind].effect, 'The quantity is missing.');
      }
      const cell = balance && reader.figureIn(row, balance)?.value && row.cell(balance.index);
      if (cell && (kind === 'opening' || kind === 'count')) return [{ kind, cell }];
      reading.leftOut.push({ row: row.row, message: 'Nothing went in or out.' });
      return [];
    });
  },
};
