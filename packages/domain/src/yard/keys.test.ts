import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { afterKey, BACKSPACE, ESCAPE, nothingKeyed, PAUSE } from './keys';

/** A bar is a pause. */
function type(keys, weighs = true) {
  let keyed = nothingKeyed(weighs);
  const all = [];
  for (const key of keys) {
    const [next, entered] = afterKey(keyed, key === '|' ? PAUSE : key);
    keyed = next;
    all.push(...entered.map(({ box, text }) => (box === 'weight' ? `${text} kg` : text)));
  }
  return keyed.text ? [...all, `${keyed.text}…`] : all;
}

const [A, B] = ['982000124529577', '982000124529578'];

describe.each([
  A,
  '982 000124529577',
  '0982000124529577',
  'A 00000 0 982 000124529577',
  '8000F580076C2BA9',
  '3D6.00076C2BA9',
  '032 010033168453',
  '032010033168453',
])('a reader that types %s', (tag) => {
  test.each(['\n', '\n\n', '|', '|\n'])('is understood when it ends with %j', (end) => {
    expect(type(`${tag}${end}3|1|0|\n${tag}${end}`)).toEqual([tag, '310 kg', tag]);
  });

  test.each(['3|1|0|', '3|1|0', '310', '4|2|.|5', '9', '982'])('may cut in after %s', (weight) => {
    const entered = [tag, `${weight.replaceAll('|', '')} kg`, tag];
    expect(type(`${tag}\n${weight}${tag}\n`)).toEqual(entered);
    expect(type(`${tag}|${weight}${tag}|`)).toEqual(entered);
  });

  test('may send tags with nothing between them', () => {
    expect(type(`${tag}${tag}${tag}|`)).toEqual([tag, tag, tag]);
  });
});

test('a weight that is begun hard behind a tag is left to be finished', () => {
  expect(type(`${A}3|1`)).toEqual([A, '31…']);
  expect(type(`${A}3|1|2\n`)).toEqual([A, '312 kg']);
});

test('a reader that stalls part-way is waited for', () => {
  expect(type(`${A}|3|1|0|032010033168|453\n`)).toEqual([A, '310 kg', '032010033168453']);
  expect(type(`${A}|3|1|2|982000124529|578|`)).toEqual([A, '312 kg', B]);
});

test('by hand, tags and weights take turns', () => {
  expect(type('1|2|\n3|0|0|\n0|0|1|\n4|2|,|5|\n')).toEqual(['12', '300 kg', '001', '42,5 kg']);
  expect(type('12\n13\n', false)).toEqual(['12', '13']);
});

test('a weight can be skipped or corrected', () => {
  expect(type(`12\nP43\n${ESCAPE}13\n39${BACKSPACE}10\n`)).toEqual(['12', 'P43', '13', '310 kg']);
});

test('part of a tag is never taken for a weight', () => {
  expect(type(`${A}\n0124529578\n`)).toEqual([A, '0124529578']);
});

test('any run of tags and weights comes apart again, with no pause and few Enters', () => {
  const animal = fc.record({
    number: fc.integer({ min: 0, max: 999_999_999 }),
    tenths: fc.option(fc.integer({ min: 20, max: 12_000 })),
    ends: fc.tuple(fc.constantFrom('', '\n'), fc.constantFrom('', '\n')),
  });
  const run = fc.array(animal, { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(fc.constantFrom('982', '951', '940', '826', '554'), run, (code, animals) => {
      const eid = (number) => code + String(number).padStart(12, '0');
      const keys = animals.map(
        ({ number, tenths, ends }) => eid(number) + ends[0] + (tenths ? tenths / 10 + ends[1] : ''),
      );
      expect(type(`${eid(1)}|${keys.join('')}\n`).slice(1)).toEqual(
        animals.flatMap(({ number, tenths }) => [
          eid(number),
          ...(tenths ? [`${tenths / 10} kg`] : []),
        ]),
      );
    }),
    { seed: 17, numRuns: 300 },
  );
});
