import { LIGHT } from '@stockbook/domain/look/colours';
import PDFDocument from 'pdfkit';
import { type Face, registerFaces } from './fonts';

export interface TextStyle {
  face: Face;
  size: number;
  colour?: string;
}

/** A strip of the page's full width, which is never split between pages. */
export interface Block {
  height: number;
  draw(top: number): void;
  /** For a heading, which must not end a page. */
  keepWithNext?: boolean;
  /** Drawn above this block when it starts a page. */
  header?: Block[];
}

export const MARGIN = 40;
export const LINE_SPACING = 1.3;

const PAPERS = { a4: [595.28, 841.89], letter: [612, 792] } as const;
const LETTER_REGIONS = ['US', 'CA', 'MX'];

/** A PDF's paper and pen. Positions are in points, with x from the left margin. */
export class Sheet {
  readonly document: PDFKit.PDFDocument;
  private readonly paper: readonly [number, number];
  private landscape = false;
  private colour: string | undefined;

  constructor(title: string, locale: string) {
    const { region = '' } = new Intl.Locale(locale);
    this.paper = PAPERS[LETTER_REGIONS.includes(region) ? 'letter' : 'a4'];
    this.document = new PDFDocument({
      autoFirstPage: false,
      fontLayoutCache: false,
      info: { Title: title, Creator: 'Stock Book' },
      displayTitle: true,
      lang: 'en',
    });
    registerFaces(this.document);
  }

  /** Between the margins. */
  get width(): number {
    return this.paper[this.landscape ? 1 : 0] - 2 * MARGIN;
  }

  get pageHeight(): number {
    return this.paper[this.landscape ? 0 : 1];
  }

  /** A block must be made and drawn with the paper the same way round. */
  turnSideways(sideways = true): void {
    this.landscape = sideways;
  }

  addPage(): void {
    this.document.addPage({ size: [this.width + 2 * MARGIN, this.pageHeight], margin: 0 });
    this.document.translate(MARGIN, 0);
    this.colour = undefined;
  }

  measure(text: string, { face, size }: TextStyle): number {
    return this.document.font(face, size).widthOfString(text);
  }

  /** Breaks at spaces, and inside a word only when it is wider than the line. */
  wrap(text: string, style: TextStyle, width: number): string[] {
    const plain = text
      .normalize()
      .replace(/[ \p{Cc}]+/gu, ' ')
      .trim();
    if (this.measure(plain, style) <= width) return [plain];
    const pieces = plain
      .split(/(?<= )/)
      .flatMap((word) => (this.measure(word.trimEnd(), style) <= width ? word : Array.from(word)));
    const lines: string[] = [];
    let line = '';
    let used = 0;
    for (const piece of pieces) {
      if (line && used + this.measure(piece.trimEnd(), style) > width) {
        lines.push(line.trimEnd());
        [line, used] = ['', 0];
      }
      line += piece;
      used += this.measure(piece, style);
    }
    return [...lines, line];
  }

  /** One line. `anchor` is how much of it lies left of `x`: 0, 0.5 to centre it, or 1. */
  write(text: string, style: TextStyle, x: number, top: number, anchor = 0): void {
    if (!text) return;
    const left = anchor ? x - anchor * this.measure(text, style) : x;
    this.dip(style.colour ?? LIGHT.ink);
    this.document.font(style.face, style.size).text(text, left, top, { lineBreak: false });
  }

  box(x: number, top: number, width: number, height: number, colour: string): void {
    this.dip(colour);
    this.document.rect(x, top, width, height).fill();
  }

  rule(y: number, colour: string, thickness = 0.5): void {
    this.box(0, y - thickness / 2, this.width, thickness, colour);
  }

  /** For free drawing, which leaves the pen as it was. */
  sketch(draw: (document: PDFKit.PDFDocument) => void): void {
    draw(this.document.save());
    this.document.restore();
  }

  private dip(colour: string): void {
    if (colour !== this.colour) this.document.fillColor((this.colour = colour));
  }
}
