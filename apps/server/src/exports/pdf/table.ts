import { LIGHT } from '@stockbook/domain/look/colours';
import { sumOf } from '@stockbook/domain/values/decimal';
import { type Block, LINE_SPACING, type Sheet, type TextStyle } from './sheet';

export interface PrintColumn {
  label: string;
  alignRight: boolean;
  /** In ems: the least that it can do with, and what it needs to wrap nothing. */
  least: number;
  whole: number;
}

const TEXT_SIZE = 9;
const GUTTER_EMS = 1.3;
const PADDING = 3;
/** Longer text than this may wrap. */
const UNWRAPPED_EMS = 9;
/** A taller row is cut into pieces, so that each fits a page. */
const MOST_LINES = 20;

/** Sizes a column to its cells. Only text wraps: a figure or a date is never broken. */
export function measureColumn(
  sheet: Sheet,
  { label, alignRight, wraps }: { label: string; alignRight: boolean; wraps: boolean },
  cells: Iterable<string>,
): PrintColumn {
  const widest = (texts: Iterable<string>): number => {
    let most = 0;
    for (const text of texts)
      most = Math.max(most, sheet.measure(text, { face: 'strong', size: 1 }));
    return most + 0.01;
  };
  const words = label.split(' ');
  const onTwoLines = Math.min(
    ...words.map((_, at) => widest([words.slice(0, at).join(' '), words.slice(at).join(' ')])),
  );
  const content = widest(cells);
  return {
    label,
    alignRight,
    least: Math.max(onTwoLines, wraps ? Math.min(content, UNWRAPPED_EMS) : content),
    whole: Math.max(onTwoLines, content),
  };
}

/** In ems, with the gutters. */
export function tableWidth(columns: readonly PrintColumn[], fit: 'least' | 'whole'): number {
  return sumOf(columns, (column) => column[fit]) + (columns.length - 1) * GUTTER_EMS;
}

/** A ruled table across the page, in smaller type only if its figures would not fit. */
export class PrintTable {
  readonly header: Block;
  private readonly size: number;
  private readonly places: { x: number; width: number; alignRight: boolean }[] = [];

  constructor(
    private readonly sheet: Sheet,
    columns: readonly PrintColumn[],
  ) {
    const [least, whole] = [tableWidth(columns, 'least'), tableWidth(columns, 'whole')];
    this.size = Math.min(TEXT_SIZE, sheet.width / least);
    const room = sheet.width / this.size;
    const shareOfWish = whole > least ? Math.min(1, (room - least) / (whole - least)) : 1;
    const spare = Math.max(0, room - whole) / columns.length;
    let x = 0;
    for (const column of columns) {
      const width =
        (column.least + (column.whole - column.least) * shareOfWish + spare) * this.size;
      this.places.push({ x, width, alignRight: column.alignRight });
      x += width + GUTTER_EMS * this.size;
    }
    this.header = this.headerOf(columns.map(({ label }) => label));
  }

  /** Its rule is above it, so that a record's notes can follow inside the same row. */
  row(cells: readonly string[], kind: 'row' | 'subtotal' | 'total' = 'row'): Block[] {
    const style: TextStyle = { face: kind === 'row' ? 'body' : 'strong', size: this.size };
    const wrapped = this.wrapCells(cells, style);
    const blocks: Block[] = [];
    for (let from = 0; from < depthOf(wrapped); from += MOST_LINES) {
      const piece = wrapped.map((lines) => lines.slice(from, from + MOST_LINES));
      const draw = (top: number): void => {
        if (kind === 'total') this.sheet.rule(top, LIGHT.ink, 1);
        else if (from === 0) this.sheet.rule(top, kind === 'row' ? LIGHT.rule : LIGHT.outline);
        this.drawCells(piece, style, top);
      };
      blocks.push({ height: this.heightOf(piece), header: [this.header], draw });
    }
    return blocks;
  }

  /** Over a run of rows, such as one species. */
  heading(title: string): Block {
    const style: TextStyle = { face: 'strong', size: this.size, colour: LIGHT.green };
    const height = this.heightOf([[title]]);
    const draw = (top: number): void => {
      this.sheet.box(-PADDING, top, this.sheet.width + 2 * PADDING, height, LIGHT.greenSoft);
      this.sheet.write(title, style, 0, top + PADDING - 0.5);
    };
    return { height, draw, keepWithNext: true };
  }

  private headerOf(labels: readonly string[]): Block {
    const style: TextStyle = { face: 'strong', size: this.size, colour: LIGHT.green };
    const wrapped = this.wrapCells(labels, style);
    const onTheRule = wrapped.map((lines) =>
      Array<string>(depthOf(wrapped) - lines.length)
        .fill('')
        .concat(lines),
    );
    const height = this.heightOf(wrapped) + 1;
    const draw = (top: number): void => {
      this.drawCells(onTheRule, style, top);
      this.sheet.rule(top + height - 0.75, LIGHT.green, 1);
    };
    return { height, draw, keepWithNext: true };
  }

  private wrapCells(cells: readonly string[], style: TextStyle): string[][] {
    return this.places.map(({ width }, index) => {
      const text = cells[index];
      return text ? this.sheet.wrap(text, style, width) : [];
    });
  }

  private heightOf(cells: string[][]): number {
    return depthOf(cells) * this.size * LINE_SPACING + 2 * PADDING;
  }

  private drawCells(cells: string[][], style: TextStyle, top: number): void {
    this.places.forEach(({ x, width, alignRight }, column) => {
      cells[column]?.forEach((line, index) => {
        const y = top + PADDING - 0.5 + index * this.size * LINE_SPACING;
        this.sheet.write(line, style, alignRight ? x + width : x, y, Number(alignRight));
      });
    });
  }
}

function depthOf(cells: string[][]): number {
  return Math.max(...cells.map((lines) => lines.length));
}
