import { checkLimit } from '../limits';
import { PackedCells } from '../packed-cells';
import { type Cell, cleanText, type SheetRow } from '../sheet';
import type { WorkbookParts } from './parts';

const STRINGS_PER_ROW = 32;

/** Excel writes a character that XML cannot hold as _x000D_. */
export function cellText(written: string): string {
  const text = written.replace(/_x([\da-f]{4})_/gi, (_, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
  return cleanText(text.replace(/\r+\n?/g, '\n').replaceAll('\0', ''));
}

/** A string comes in a run for each font, and may be followed by how to say it. */
export class TextRuns {
  private text = '';
  private isPhonetic = false;

  open(tag: string): void {
    if (tag === 'rPh') this.isPhonetic = true;
  }

  close(tag: string, text: string): void {
    if (tag === 'rPh') this.isPhonetic = false;
    if (tag !== 't' || this.isPhonetic) return;
    this.text += text;
    checkLimit('rowCharacters', this.text.length);
  }

  take(): string {
    const { text } = this;
    this.text = '';
    return text && cellText(text);
  }
}

/** The texts that cells refer to by number. */
export async function readSharedStrings(
  parts: WorkbookParts,
  path: string,
): Promise<(index: number) => Cell | undefined> {
  const [packed, runs] = [new PackedCells(), new TextRuns()];
  const rows: SheetRow[] = [];
  const waiting: string[] = [];
  let count = 0;
  const pack = (): void => {
    count += waiting.length;
    rows.push(packed.add(rows.length, waiting.splice(0)));
    checkLimit('workbookCharacters', packed.size);
  };
  await parts.visit(path, {
    open: (tag) => runs.open(tag),
    close(tag, text) {
      if (tag !== 'si') runs.close(tag, text);
      else if (waiting.push(runs.take()) === STRINGS_PER_ROW) pack();
    },
  });
  pack();
  packed.finish();
  return (index) =>
    index < count
      ? rows[Math.floor(index / STRINGS_PER_ROW)]?.cell(index % STRINGS_PER_ROW)
      : undefined;
}
