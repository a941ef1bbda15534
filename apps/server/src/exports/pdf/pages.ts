import { LIGHT } from '@stockbook/domain/look/colours';
import { sumOf } from '@stockbook/domain/values/decimal';
import { type Block, MARGIN, type Sheet, type TextStyle } from './sheet';

export type Page = Block[];

type Sequence<Item> = Iterable<Item> | AsyncIterable<Item>;

const FOOTER_HEIGHT = 14;
const FOOTER: TextStyle = { face: 'body', size: 8, colour: LIGHT.muted };
const PAGE_NUMBER_WIDTH = 80;

function heightOf(blocks: readonly Block[]): number {
  return sumOf(blocks, ({ height }) => height);
}

export async function* paginate(sheet: Sheet, blocks: Sequence<Block>): AsyncGenerator<Page> {
  const room = sheet.pageHeight - 2 * MARGIN - FOOTER_HEIGHT;
  let page: Page = [];
  let together: Block[] = [];
  for await (const block of blocks) {
    together.push(block);
    // A run that is kept together must still fit a page, however tall its next block is.
    if (block.keepWithNext && heightOf(together) < room / 3) continue;
    if (page.length > 0 && heightOf(page) + heightOf(together) > room) {
      yield page;
      page = [...(together[0]?.header ?? [])];
    }
    page.push(...together);
    together = [];
  }
  yield page.concat(together);
}

function drawPage(sheet: Sheet, page: Page, footer: string, pageNumber: string): void {
  sheet.addPage();
  let top = MARGIN;
  for (const block of page) {
    block.draw(top);
    top += block.height;
  }
  const footerTop = sheet.pageHeight - MARGIN;
  sheet.wrap(footer, FOOTER, sheet.width - PAGE_NUMBER_WIDTH).forEach((line, index) => {
    sheet.write(line, FOOTER, 0, footerTop + index * (FOOTER.size + 2));
  });
  sheet.write(pageNumber, FOOTER, sheet.width, footerTop, 1);
}

/** The file's bytes. A page is drawn only when the one before it has been taken. */
export async function* printPages(
  sheet: Sheet,
  pages: Page[] | AsyncIterable<Page>,
  footer: string,
  beforePage?: (page: Page) => void,
): AsyncGenerator<Uint8Array> {
  const { document } = sheet;
  const ofAll = Array.isArray(pages) ? ` of ${pages.length}` : '';
  let number = 0;
  for await (const page of pages) {
    beforePage?.(page);
    drawPage(sheet, page, footer, `Page ${++number}${ofAll}`);
    const written = document.read() as Buffer | null;
    if (written) yield written;
  }
  document.end();
  yield* document as AsyncIterable<Buffer>;
}
