import { sumOf } from '@stockbook/domain/values/decimal';
import { refuse } from '@stockbook/domain/values/refusal';
import { inSteps, type OnProgress } from '@stockbook/domain/values/steps';
import { Parser } from 'saxen';
import { MEGABYTE, utf8Reader } from '../../bytes';
import { orDamaged, type PackedFile, packedFiles, unpack } from '../../zip';
import { SHEET_LIMITS } from '../limits';

export type Attributes = Partial<Record<string, string>>;

/** Tags are named without their prefix. Attributes are as written, until they are decoded. */
export interface XmlVisitor {
  open: (tag: string, attributes: () => Attributes, decode: (text: string) => string) => void;
  /** `text` is what came since the last tag. */
  close?: (tag: string, text: string) => void;
}

export const NOT_A_WORKBOOK =
  'This is not a workbook that can be read. Save it as .xlsx or “CSV UTF-8”.';

/** The parser holds every open tag, and all text up to the next. Both are far past what Excel writes. */
const MOST_DEPTH = 256;
const MOST_BYTES_WITHOUT_A_TAG = MEGABYTE;

/** saxen garbles a character past U+FFFF that is written by its number. */
function withEmoji(text: string): string {
  if (!text.includes('&#')) return text;
  return text.replace(/&#(x[1-9a-f][\da-f]{4}|[1-9]\d{4,5});/gi, (_, code: string) =>
    String.fromCodePoint(Number(`0${code}`)),
  );
}

const withoutPrefix = (name: string): string => name.slice(name.indexOf(':') + 1);

/** The XML files of a workbook. Each is read once, a piece at a time, and is never whole in memory. */
export class WorkbookParts {
  private readonly unread: Map<string, PackedFile>;
  private readonly totalBytes: number;
  private readBytes = 0;

  constructor(
    archive: Uint8Array,
    private readonly onProgress: OnProgress | undefined,
  ) {
    this.unread = packedFiles(archive, SHEET_LIMITS.unpackedMegabytes, (name) =>
      /\.(xml|rels)$/.test(name),
    );
    this.totalBytes = sumOf([...this.unread.values()], ({ originalSize }) => originalSize);
  }

  has(path: string): boolean {
    return this.unread.has(path);
  }

  async visit(path: string, { open, close }: XmlVisitor): Promise<void> {
    const file = this.unread.get(path) ?? refuse('', NOT_A_WORKBOOK);
    this.unread.delete(path);
    let [depth, sinceTag, text] = [0, 0, ''];
    const parser = new Parser()
      .on('openTag', (name, attributes, decode) => {
        if (++depth > MOST_DEPTH) refuse('', NOT_A_WORKBOOK);
        sinceTag = 0;
        text = '';
        open(withoutPrefix(name), attributes, decode);
      })
      .on('text', (more, decode) => (text += decode(withEmoji(more))))
      .on('cdata', (more) => (text += more))
      .on('closeTag', (name) => {
        depth--;
        close?.(withoutPrefix(name), text);
        text = '';
      });

    const readText = utf8Reader(NOT_A_WORKBOOK);
    const parsePiece = (piece: Uint8Array): void => {
      this.readBytes += piece.length;
      sinceTag += piece.length;
      if (sinceTag > MOST_BYTES_WITHOUT_A_TAG) refuse('', NOT_A_WORKBOOK);
      orDamaged(() => parser.write(readText(piece, false)));
    };
    await inSteps(unpack(file), parsePiece, () =>
      this.onProgress?.(this.readBytes / this.totalBytes),
    );
    orDamaged(() => parser.end());
  }
}
