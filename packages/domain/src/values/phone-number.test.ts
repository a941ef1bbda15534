import { expect, test } from 'vitest';
import { dialledNumber } from './phone-number';

test.each([
  ['06 555 0142', '065550142'],
  ['(406) 555–0142', '4065550142'],
  ['+64 (0)6 555 0142', '+6465550142'],
  ['(+64) 6 555 0142', '+6465550142'],
  ['Yard 555 0142 or home 555 0177', '5550142'],
  ['555 0142 / 555 0177', '5550142'],
  ['555 0142 ext 12', '5550142'],
  ['ask at the store', undefined],
  [undefined, undefined],
])('%s dials %s', (written, dialled) => {
  expect(dialledNumber(written)).toBe(dialled);
});
