import { readTag } from '@stockbook/domain/animals/tags';
import { refuse } from '@stockbook/domain/values/refusal';

/** What Excel saves after it has shown a tag as 9.82E+14. */
const ROUNDED = /^\d{6}0{9}$/;

/** Text that a spreadsheet would turn into a number, a date or a truth value, and so change. */
const CHANGED_BY_A_SPREADSHEET =
  /^#|^[\d\s.,:/()%$€£+-]+(e[+-]?\d+|[ap]m?)?$|^(true|false)$|^[\d\s./-]*(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[\d\s.,/-]*$/i;

const WHOLE_IN_SHORT_FORM = /^(\d)[.,](\d{14})E\+14$/i;

/** A program that took an EID for a number may yet have kept every digit. */
export function eidDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(WHOLE_IN_SHORT_FORM, '$1$2')
    .replace(/,(?=\d{3}\b)|[.,]00?$/g, '');
}

/** Likewise 12.0 is the animal that wears 12. */
export function vidDigits(text: string): string {
  return /^(\d+)([.,]0)?$/.exec(text.normalize('NFKC'))?.[1] ?? text;
}

/** A spreadsheet drops the zeros before an EID that it takes for a number. */
export function eidIn(written: string): string {
  const text = eidDigits(written);
  if (ROUNDED.test(text)) refuse('eid', `A spreadsheet has spoilt the tag “${text}”.`);
  const read = readTag(/^\d{14}$/.test(text) ? `0${text}` : text);
  if ('eid' in read) return read.eid;
  return refuse('eid', 'problem' in read ? read.problem : `“${text}” is not an EID of 15 digits.`);
}

/** "#001" stays as it is in a spreadsheet, where 001 would become 1. */
export function vidCell(vid: string): string {
  const isAtRisk = CHANGED_BY_A_SPREADSHEET.test(vidDigits(vid));
  return isAtRisk && !/^[1-9]\d{0,9}$/.test(vid) ? `#${vid}` : vid;
}

export function unmarked(text: string): string {
  return vidDigits(text).replace(/^#\s*(?=\S)/, '');
}

export function vidIn(text: string): string {
  const vid = unmarked(text);
  const read = readTag(vid);
  return 'problem' in read && !text.startsWith('#') ? refuse('vid', read.problem) : vid;
}
