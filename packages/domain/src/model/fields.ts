import { type Type, type } from 'arktype';
import { isDay } from '../values/day';

/** Lower case only, so that an id compares the same in SQLite, PostgreSQL and JavaScript. */
export const id = type(/^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$/).configure({
  message: 'Choose one from the list.',
});

export const day = type('string').narrow(
  (text, context) => isDay(text) || context.reject({ message: 'Enter a real date, from 1970 on.' }),
);

/** Milliseconds since 1970. */
export const moment = type('0 <= number.integer <= 8640000000000000');

export const safeInteger = type('number.integer & number.safe');

export function wholeNumber(least: number, most: number, message: string): Type<number> {
  return type('number.integer').atLeast(least).atMost(most).configure({ message });
}

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
export const storableText = type(/^[^\0\ud800-\udfff]*$/u).configure({
  message: 'This has a character that cannot be saved.',
});

export function text(most: number): Type<string> {
  return storableText.atMostLength({
    rule: most,
    meta: { message: `Keep this to ${most} characters.` },
  });
}

export function requiredText(most: number, whenBlank = 'Enter a name.'): Type<string> {
  return text(most).and(type(/\S/).configure({ message: whenBlank }));
}

export const NOTE_LENGTH = 4000;

/** A PIC, NAIT number or CPH. */
export const propertyNumber = requiredText(20, 'Enter the property number.');
