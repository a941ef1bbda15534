import Papa from 'papaparse';
import { extractText } from 'unpdf';

/** Each page's text, a line of the page to a line. */
export async function pdfPages(bytes): Promise<string[]> {
  return (await extractText(new Uint8Array(bytes))).text;
}

export function csvRows(bytes): string[][] {
  return Papa.parse(Buffer.from(bytes).toString(), { delimiter: ',' }).data;
}

/** The table under `title` in a report's CSV, as objects by header. */
export function csvTable(bytes, title) {
  const lines = csvRows(bytes);
  const [headers, ...rest] = lines.slice(lines.findIndex((line) => line.join() === title) + 1);
  return rest
    .slice(
      0,
      rest.findIndex((line) => line.length === 1),
    )
    .map((line) => Object.fromEntries(headers.map((header, at) => [header, line[at]])));
}
