import { LIGHT } from '@stockbook/domain/look/colours';
import type { Rotation } from '@stockbook/domain/reports/view/report-view';
import { rotationBars, rotationTicks } from '@stockbook/domain/reports/view/rotation-drawing';
import type { Format } from '@stockbook/domain/values/format';
import { DATE_LABEL_WIDTH, drawLegend, LABEL, TITLE } from './chart';
import type { Block, Sheet, TextStyle } from './sheet';

const NAME: TextStyle = { face: 'body', size: 8.5 };
const NAMES_WIDTH = 96;
const LINE_HEIGHT = 11;
const STRIP_HEIGHT = 10;

/** A block to a paddock, so that a long list runs over the page under its dates. */
export function rotationBlocks(sheet: Sheet, rotation: Rotation, format: Format): Block[] {
  const room = sheet.width - NAMES_WIDTH;
  const x = (share: number): number => NAMES_WIDTH + share * room;
  const ticks = rotationTicks(rotation, format, Math.floor(room / DATE_LABEL_WIDTH));
  const dates: Block = {
    height: 44,
    keepWithNext: true,
    draw(top) {
      sheet.write(rotation.title, TITLE, 0, top + 12);
      drawLegend(sheet, rotation.key, sheet.width, top + 14);
      for (const { at, label } of ticks) {
        sheet.box(x(at), top + 32, 0.5, 10, LIGHT.outline);
        sheet.write(label, LABEL, x(at) + 3, top + 31);
      }
    },
  };
  const strips = rotation.paddocks.map((paddock): Block => {
    const lines = sheet.wrap(paddock.name, NAME, NAMES_WIDTH - 6);
    const draw = (top: number): void => {
      lines.forEach((line, index) => sheet.write(line, NAME, 0, top - 1 + index * LINE_HEIGHT));
      sheet.box(x(0), top, room, STRIP_HEIGHT, LIGHT.ground);
      for (const { at } of ticks) sheet.box(x(at), top, 0.5, STRIP_HEIGHT, LIGHT.rule);
      for (const bar of rotationBars(rotation, paddock)) {
        const [y, height] = [top + bar.top * STRIP_HEIGHT, bar.height * STRIP_HEIGHT];
        sheet.box(x(bar.left), y, bar.width * room, height, LIGHT[bar.tone]);
      }
    };
    return { height: lines.length * LINE_HEIGHT + 3, header: [dates], draw };
  });
  return [dates, ...strips];
}
