import { strFromU8, strToU8, type Unzipped } from 'fflate';

const BUILT_IN_PERCENT_FORMATS = ['9', '10'];

const attribute = (tag: string, name: string): string =>
  new RegExp(` ${name}="([^"]*)"`).exec(tag)?.[1] ?? '';

/** The numbers of the cell styles that show 0.055 as 5.5%. */
function percentStyles(styles: string): number[] {
  const formats = (styles.match(/<numFmt [^<>]*>/g) ?? [])
    .filter((tag) => /[0#] ?%/.test(attribute(tag, 'formatCode')))
    .map((tag) => attribute(tag, 'numFmtId'))
    .concat(BUILT_IN_PERCENT_FORMATS);
  return (styles.split('cellXfs')[1]?.match(/<xf\b[^<>]*>/g) ?? []).flatMap((tag, style) =>
    formats.includes(attribute(tag, 'numFmtId')) ? style : [],
  );
}

const asText = (tag: string, text: string): string =>
  `${tag.replace(/ t="\w+"/, '')} t="str"><v>${text}</v></c>`;

function mendSheet(xml: string, percents: readonly number[]): string {
  const mended = xml
    .replace(/ t="[ed]"(?=[^<>]*>)/g, ' t="str"')
    .replace(
      /(<c [^<>]*)><f\b[^<>]*>(?:([^<]*)<\/f>)?(?:<v ?\/>|<v><\/v>)?<\/c>/g,
      (cell, tag: string, formula?: string) =>
        tag.includes('t="str"') ? cell : asText(tag, `=${formula ?? ''}`),
    );
  if (percents.length === 0) return mended;
  const styled = `(<c(?= )(?=[^<>]* s="(?:${percents.join('|')})")[^<>]*)>`;
  return mended.replace(
    new RegExp(`${styled}(?:<f\\b[^<>]*>(?:[^<]*</f>)?)?<v>([^<]+)</v></c>`, 'g'),
    (cell, tag: string, value: string) =>
      / t="[^n]/.test(tag) ? cell : asText(tag, `${(Number(value) * 100).toFixed(4)}%`),
  );
}

/**
 * Rewrites what the workbook reader would get wrong without a word. It takes errors and formulas
 * with no result for empty cells, 5.5% for 0.055 and a written-out date for local time. It also
 * misses LibreOffice's way of saying that dates count from 1904.
 */
export function mendXlsx(parts: Unzipped): void {
  const percents = percentStyles(strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()));
  for (const [name, bytes] of Object.entries(parts)) {
    const isSheet = /worksheets\/[^/]+\.xml$/.test(name);
    if (!isSheet && !name.endsWith('workbook.xml')) continue;
    const xml = strFromU8(bytes);
    const mended = isSheet
      ? mendSheet(xml, percents)
      : xml.replace('date1904="true"', 'date1904="1"');
    if (mended !== xml) parts[name] = strToU8(mended);
  }
}
