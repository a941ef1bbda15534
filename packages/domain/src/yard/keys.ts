import { type Piece, splitTyping, type Typing } from './split-typing';

export type Box = 'tag' | 'weight';

/** A whole tag, or the weight of the last one. */
export interface Entered {
  box: Box;
  text: string;
}

/** What has been typed in the yard and not yet entered. */
export interface Keyed extends Typing {
  /** Where digits go that are not an electronic tag. */
  box: Box;
  /** Each tag is followed by its weight. */
  weighs: boolean;
}

export const ENTER = '\n';
export const BACKSPACE = '\b';
/** Clears the box, or from an empty one goes to the other. */
export const ESCAPE = '\u001B';
/** Not a key: none has come for `PAUSE_MS`. */
export const PAUSE = '';

/** Longer than a reader leaves between digits. */
export const PAUSE_MS = 120;

const A_FIGURE = /^[\d.,]+$/;
/** More digits than any weight has, so part of a tag. */
const LONG_NUMBER = /\d{6}/;

export function nothingKeyed(weighs: boolean, box: Box = 'tag'): Keyed {
  return { text: '', pauses: [], box, weighs };
}

function enter(keyed: Keyed, pieces: readonly Piece[]): [Keyed, Entered[]] {
  const next = { ...keyed, text: '', pauses: [] };
  const entered = pieces.map(({ text, tag }): Entered => {
    const isWeight = next.box === 'weight' && A_FIGURE.test(text) && !LONG_NUMBER.test(text);
    next.box = !isWeight && keyed.weighs ? 'weight' : 'tag';
    if (tag) next.like = text;
    return { box: isWeight ? 'weight' : 'tag', text };
  });
  return [next, entered];
}

/** A whole electronic tag needs no Enter. What follows it may still be being typed. */
function pause(keyed: Keyed): [Keyed, Entered[]] {
  const pieces = splitTyping(keyed);
  const whole = pieces.map(({ tag }) => tag).lastIndexOf('sure') + 1;
  if (whole === 0) return [{ ...keyed, pauses: [...keyed.pauses, keyed.text.length] }, []];
  const [next, entered] = enter(keyed, pieces.slice(0, whole));
  const text = pieces
    .slice(whole)
    .map((piece) => piece.text)
    .join('');
  return [{ ...next, text, pauses: text ? [text.length] : [] }, entered];
}

/** What is left after one more key, and whatever that key completed. */
export function afterKey(keyed: Keyed, key: string): [Keyed, Entered[]] {
  const { text, pauses, box } = keyed;
  if (key === ENTER) return enter(keyed, splitTyping(keyed));
  if (key === PAUSE) return text ? pause(keyed) : [keyed, []];
  if (key === ESCAPE) {
    const other = box === 'tag' && keyed.weighs ? 'weight' : 'tag';
    return [{ ...keyed, text: '', pauses: [], box: text ? box : other }, []];
  }
  if (key === BACKSPACE) {
    return [
      { ...keyed, text: text.slice(0, -1), pauses: pauses.filter((at) => at < text.length) },
      [],
    ];
  }
  return [{ ...keyed, text: (text + key).trimStart() }, []];
}
