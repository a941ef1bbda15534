import { refuse } from '@stockbook/domain/values/refusal';
import type { OnProgress } from '@stockbook/domain/values/steps';
import { checkLimit } from '../limits';
import { PackedCells } from '../packed-cells';
import type { Sheet } from '../sheet';
import { NOT_A_WORKBOOK, WorkbookParts } from './parts';
import { readSharedStrings } from './strings';
import { readStyles } from './styles';
import { type Workbook, worksheetVisitor } from './worksheet';

/** The path of each part that is there, by its id and by its type, such as "styles". */
async function readPaths(parts: WorkbookParts): Promise<Map<string | undefined, string>> {
  const paths = new Map<string | undefined, string>();
  const seen = new Set<string>();
  await parts.visit('xl/_rels/workbook.xml.rels', {
    open(_, attributes) {
      const { Id: id, Type: type = '', Target: target = '' } = attributes();
      const path = target.startsWith('/') ? target.slice(1) : `xl/${target}`;
      if (!parts.has(path) || seen.has(path)) return;
      seen.add(path);
      paths.set(id, path).set(type.split('/').pop(), path);
    },
  });
  return paths;
}

async function openWorkbook(
  parts: WorkbookParts,
): Promise<Workbook & { namesByPath: Map<string, string> }> {
  const paths = await readPaths(parts);
  const namesByPath = new Map<string, string>();
  let datesFrom1904 = false;
  await parts.visit('xl/workbook.xml', {
    open(tag, attributes, decode) {
      const { name = '', date1904, ...others } = attributes();
      if (date1904 === '1' || date1904 === 'true') datesFrom1904 = true;
      if (tag !== 'sheet') return;
      const id = Object.entries(others).find(([key]) => /(^|:)id$/.test(key))?.[1];
      // A macro's module is listed among the sheets, with no part of its own.
      if (id) namesByPath.set(paths.get(id) ?? refuse('', NOT_A_WORKBOOK), decode(name));
    },
  });
  const [styles, strings] = [paths.get('styles'), paths.get('sharedStrings')];
  return {
    namesByPath,
    datesFrom1904,
    styles: styles ? await readStyles(parts, styles) : [],
    sharedString: strings ? await readSharedStrings(parts, strings) : () => undefined,
  };
}

/** The workbook libraries that run on phones hold all of its XML and cells at once, so this streams them. */
export async function readXlsx(bytes: Uint8Array, onProgress?: OnProgress): Promise<Sheet[]> {
  const parts = new WorkbookParts(bytes, onProgress);
  const book = await openWorkbook(parts);
  const packed = new PackedCells();
  const sheets: Sheet[] = [];
  let rowCount = 0;
  for (const [path, name] of book.namesByPath) {
    const sheet: Sheet = { name, rows: [], width: 0 };
    const visitor = worksheetVisitor(name, book, (row, cells) => {
      sheet.rows.push(packed.add(row, cells));
      sheet.width = Math.max(sheet.width ?? 0, cells.length);
      checkLimit('workbookCharacters', packed.size);
      checkLimit('workbookRows', ++rowCount);
    });
    await parts.visit(path, visitor);
    sheets.push(sheet);
  }
  packed.finish();
  return sheets;
}
