import { readTag } from '@stockbook/domain/animals/tags';
import { refuse } from '@stockbook/domain/values/refusal';

/** What Excel saves after it has shown a tag as 9.82E+14. */
const ROUNDED = /^\d{6}0{9}$/;

/** Text that a spreadsheet would turn into a number, a date or a truth value, and so change. */
const CHANGED_BY_A_SPREADSHEET =
  /^#|^[\d\s.,:/()%$€£+-]+(e[+-]?\d+|[ap]m?)?$|^(true|false)$|^[\d\s./-]*(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[\d\s.,/-]*$/i;

/** A spreadsheet drops the zeros before an EID that it takes for a number. */
export function eidIn(text: string): string {
  if (ROUNDED.test(text)) refuse('eid', `A spreadsheet has spoilt the tag “${text}”.`);
  const read = readTag(/^\d{14}$/.test(text) ? `0${text}` : text);
  if ('eid' in read) return read.eid;
  return refuse('eid', 'problem' in read ? read.problem : `“${text}” is not an EID of 15 digits.`);
}

/** "#001" stays as it is in a spreadsheet, where 001 would become 1. */
export function vidCell(vid: string): string {
  return !/^[1-9]\d{0,9}$/.test(vid) && CHANGED_BY_A_SPREADSHEET.test(vid) ? `#${vid}` : vid;
}

export function unmarked(text: string): string {
  return text.replace(/^#\s*(?=\S)/, '');
}

export function vidIn(text: string): string {
  const vid = unmarked(text);
  const read = readTag(vid);
  return 'problem' in read && vid === text ? refuse('vid', read.problem) : vid;
}
