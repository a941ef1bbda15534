import { LIGHT } from '@stockbook/domain/look/colours';
import { EAR_TAG_PATH } from '@stockbook/domain/look/shapes';
import { type Block, LINE_SPACING, type Sheet, type TextStyle } from './sheet';

const TITLE: TextStyle = { face: 'title', size: 22, colour: LIGHT.green };
const FARM: TextStyle = { face: 'title', size: 13 };
const FIGURE: TextStyle = { face: 'title', size: 17 };
const DETAIL: TextStyle = { face: 'body', size: 10.5, colour: LIGHT.muted };
export const HEADING: TextStyle = { face: 'title', size: 11.5 };
export const NOTE: TextStyle = { face: 'body', size: 8.5, colour: LIGHT.muted };
export const WARNING: TextStyle = { face: 'strong', size: 10, colour: LIGHT.amber };
export const STATEMENT: TextStyle = { face: 'body', size: 12 };

const EMBLEM_SIZE = 32;

export function gap(height: number): Block {
  return { height, draw: () => undefined, keepWithNext: true };
}

export function keptWithNext(blocks: Block[]): Block[] {
  return blocks.map((block) => ({ ...block, keepWithNext: true }));
}

export function paragraph(sheet: Sheet, text: string, style: TextStyle, indent = 0): Block[] {
  return sheet.wrap(text, style, sheet.width - indent).map((line) => ({
    height: style.size * LINE_SPACING + 1,
    draw: (top) => sheet.write(line, style, indent, top),
  }));
}

export function masthead(sheet: Sheet, title: string, farmName: string, details: string): Block[] {
  const emblem: Block = {
    height: 0,
    draw: (top) =>
      sheet.sketch((document) => {
        document.translate(sheet.width - EMBLEM_SIZE, top - 3).scale(EMBLEM_SIZE / 64);
        document.path(EAR_TAG_PATH).fill(LIGHT.green, 'even-odd');
      }),
  };
  return [
    emblem,
    ...paragraph(sheet, title, TITLE),
    ...paragraph(sheet, farmName, FARM),
    ...paragraph(sheet, details, DETAIL),
    { height: 10, draw: (top) => sheet.rule(top + 8, LIGHT.green, 1.5) },
  ];
}

export function figuresBlock(sheet: Sheet, figures: { label: string; text: string }[]): Block {
  return {
    height: 50,
    draw: (top) =>
      figures.forEach(({ label, text }, index) => {
        const x = (index * sheet.width) / Math.max(3, figures.length);
        sheet.write(label, DETAIL, x, top + 8);
        sheet.write(text, FIGURE, x, top + 23);
      }),
  };
}
