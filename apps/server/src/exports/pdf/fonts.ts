import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

const packages = createRequire(import.meta.url);

function openFont(path: string): Font {
  return create(readFileSync(packages.resolve(`@expo-google-fonts/${path}.ttf`))) as Font;
}

/** One glyph after another, with no kerning or ligatures. */
class PlainRun {
  readonly positions: { xAdvance: number; yAdvance: number; xOffset: number; yOffset: number }[];

  constructor(readonly glyphs: { advanceWidth: number }[]) {
    this.positions = glyphs.map(({ advanceWidth }) => ({
      xAdvance: advanceWidth,
      yAdvance: 0,
      xOffset: 0,
      yOffset: 0,
    }));
  }

  get advanceWidth(): number {
    return this.positions.reduce((width, { xAdvance }) => width + xAdvance, 0);
  }
}

/**
 * Full shaping costs 0.1 ms a cell, or minutes for a farm's records, and PDFKit's cache of it grows
 * with every new figure. Small Latin, Greek and Cyrillic text reads as well without.
 */
function unshaped(font: Font): Font {
  const layout = (text: string): PlainRun => new PlainRun(font.glyphsForString(text));
  return Object.assign(font, { layout });
}

function openFaces(): Record<Face, Font> {
  return {
    title: openFont('bitter/700Bold/Bitter_700Bold'),
    body: unshaped(openFont('source-sans-3/400Regular/SourceSans3_400Regular')),
    strong: unshaped(openFont('source-sans-3/600SemiBold/SourceSans3_600SemiBold')),
  };
}

export type Face = 'title' | 'body' | 'strong';

let faces: Record<Face, Font> | undefined;

export function registerFaces(document: PDFKit.PDFDocument): void {
  faces ??= openFaces();
  for (const [face, font] of Object.entries(faces)) {
    // PDFKit takes an opened font, though its published types list only files and bytes.
    document.registerFont(face, font as unknown as Buffer);
  }
}
