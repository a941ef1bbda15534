import type { Cell, SheetRow } from './sheet';

/** Some rows' cells, end to end in one string. Cell n runs from `ends[n]` to `ends[n + 1]`. */
interface Block {
  text: string;
  ends: ArrayLike<number>;
}

/** Goes before a workbook's number. Text never has it. */
const NUMBER_MARK = '\0';
/** Half of what 16 bits count to, so that a block's last row nearly always fits too. */
const BLOCK_SIZE = 2 ** 15;

class PackedRow implements SheetRow {
  constructor(
    readonly row: number,
    readonly width: number,
    private readonly block: Block,
    private readonly first: number,
    /** The cells after these are empty, and take no room. */
    private readonly stored: number,
  ) {}

  cell(index: number): Cell {
    if (index < 0 || index >= this.stored) return '';
    const { text, ends } = this.block;
    const start = ends[this.first + index] ?? 0;
    const end = ends[this.first + index + 1];
    if (start === end) return '';
    return text[start] === NUMBER_MARK
      ? Number(text.slice(start + 1, end))
      : text.slice(start, end);
  }
}

/** Holds cells in little more room than their text. As arrays of strings they take several times that. */
export class PackedCells {
  /** Characters and cells, which is how long they would be as a CSV. */
  size = 0;
  private block: Block = { text: '', ends: [] };
  private readonly texts: string[] = [];
  private readonly ends = [0];

  /** The row can be read once `finish` has been called. */
  add(row: number, cells: readonly (Cell | undefined)[]): SheetRow {
    const { texts, ends } = this;
    let stored = cells.length;
    while (cells[stored - 1] === '') stored--;
    const packed = new PackedRow(row, cells.length, this.block, ends.length - 1, stored);
    const start = ends.at(-1) ?? 0;
    let end = start;
    for (const cell of cells.slice(0, stored)) {
      const text = typeof cell === 'number' ? NUMBER_MARK + String(cell) : cell;
      if (text) texts.push(text);
      ends.push((end += text?.length ?? 0));
    }
    this.size += end - start + cells.length;
    if (Math.max(end, ends.length) >= BLOCK_SIZE) this.finish();
    return packed;
  }

  finish(): void {
    const { block, texts, ends } = this;
    block.text = texts.join('');
    block.ends = block.text.length < 2 ** 16 ? new Uint16Array(ends) : new Uint32Array(ends);
    this.block = { text: '', ends: [] };
    texts.length = 0;
    ends.length = 1;
  }
}
