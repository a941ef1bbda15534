import { type AnimalFields, MOST_VID_LENGTH } from '../model/animal';

export type Tags = Pick<AnimalFields, 'eid' | 'vid' | 'vidColour'>;

export type TagRead = { eid: string } | { vid: string } | { problem: string };

/** Readers may put a letter or two, and the tag's flag digits, before the 15. */
const DECIMAL = /^(?:[A-Z]{1,2}\d{0,8}|0|[01]\d{6,7})?(\d{15})$/;
const DOT_HEX = /^([0-3][0-9A-F]{2})\.([0-9A-F]{10})$/;
/** The tag's 64 bits end with 10 for the country or maker and 38 for the animal (ISO 11784). */
const RAW_HEX = /^[8-9A-F][0-9A-F]{3}([0-9A-F]{12})$/;
const ANIMAL_NUMBERS = 2 ** 38;
const SPOILT = /^\d([.,]\d+E\+?|E\+)\d+$/;

function joined(maker: number, animal: number): string | undefined {
  const eid = String(maker).padStart(3, '0') + String(animal).padStart(12, '0');
  return eid.length === 15 ? eid : undefined;
}

function eidIn(text: string): string | undefined {
  const [, maker, animal] = DOT_HEX.exec(text) ?? [];
  if (maker && animal) return joined(parseInt(maker, 16), parseInt(animal, 16));
  const bare = text.replace(/[\s._-]/g, '');
  const bits = parseInt(RAW_HEX.exec(bare)?.[1] ?? '', 16);
  return (
    DECIMAL.exec(bare)?.[1] ??
    (bits >= ANIMAL_NUMBERS && (bare.startsWith('800') || /\D/.test(bare))
      ? joined(Math.floor(bits / ANIMAL_NUMBERS), bits % ANIMAL_NUMBERS)
      : undefined)
  );
}

/** An EID in any spelling that readers use. Anything shorter is a VID, exactly as it was typed. */
export function readTag(typed: string): TagRead {
  const text = typed.trim().replace(/\s+/g, ' ');
  const eid = eidIn(text.toUpperCase());
  if (eid) return { eid };
  if (text === '') return { problem: 'Enter a tag.' };
  if (SPOILT.test(text.toUpperCase())) {
    return {
      problem: `“${text}” was spoilt by a spreadsheet, which rounded the tag’s number. Use the file as the reader saved it.`,
    };
  }
  const digits = text.replace(/ /g, '');
  if (/^\d{13,}$/.test(digits))
    return { problem: `An EID has 15 digits, and this has ${digits.length}.` };
  return text.length > MOST_VID_LENGTH
    ? { problem: `Keep a visual tag to ${MOST_VID_LENGTH} characters.` }
    : { vid: text };
}

export function showEid(eid: string): string {
  return `${eid.slice(0, 3)} ${eid.slice(3)}`;
}

/** "Yellow 12", or the EID of one with no visual tag. */
export function animalName({ eid, vid, vidColour }: Tags): string {
  if (vid === undefined) return eid ? showEid(eid) : 'No tag';
  return vidColour ? `${vidColour.charAt(0).toUpperCase()}${vidColour.slice(1)} ${vid}` : vid;
}

/** Every device gives a new EID the same id, so two that scan it apart have made one animal. */
export function idOfEid(eid: string): string {
  return `e1d00000-0000-8000-8${eid.slice(0, 3)}-${eid.slice(3)}`;
}
