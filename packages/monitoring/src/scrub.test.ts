import { expect, test } from 'vitest';
import { intakeOrigin } from './monitor';
import { describeError, scrubAddress } from './scrub';

test.each([
  [
    'https://stock.test/view/farms/0198c0de-aaaa-7bbb-8ccc-dddddddddddd/records?search=Elders#x',
    'https://stock.test/view/farms/*/records',
  ],
  [
    'https://tiles.test/styles/tiles/256/15/32301/20513@2x?access_token=pk.abc',
    'https://tiles.test/styles/tiles/*/*/*/*',
  ],
  ['https://ann:hunter2@stock.test/ann@farm.test', 'https://stock.test/*'],
  ['https://stock.test/assets/index-B3x_9.js?v=1', 'https://stock.test/assets/index-B3x_9.js'],
  ['data:image/png;base64,AAAA', 'about:blank'],
  ['blob:https://stock.test/0198c0de', 'about:blank'],
])('%s is reported as %s', (address, scrubbed) => {
  expect(scrubAddress(address)).toBe(scrubbed);
});

test('an error keeps its kind, code and frames, and loses every message', () => {
  const cause = Object.assign(new TypeError('ann@farm.test'), { code: 'EENVELOPE' });
  const described = describeError(new Error('Sold to\n    at Elders yard', { cause }));
  expect(described).toMatchObject({ kind: 'Error', cause: { message: 'TypeError EENVELOPE' } });
  expect(described.stack).toContain('scrub.test.ts');
  expect(JSON.stringify(described)).not.toMatch(/Elders|ann@/);
});

test.each([
  ['save@https://stock.test/records?search=Elders:1:20', 'save@https://stock.test/records:1:20'],
  [
    '    at f (https://stock.test/a.js#code=123456:1:20)',
    '    at f (https://stock.test/a.js:1:20)',
  ],
])('the frame %s loses its query', (stack, scrubbed) => {
  expect(describeError(Object.assign(new Error('No'), { stack })).stack).toBe(scrubbed);
});

test('thrown text is not repeated, and an error that is its own cause ends', () => {
  expect(describeError('Elders')).toEqual({ kind: 'string', message: 'A thrown string' });
  const looped = new RangeError('Elders');
  looped.cause = looped;
  expect(JSON.stringify(describeError(looped))).not.toContain('Elders');
});

test('a site or a proxy gives the origin that a page must allow', () => {
  expect(intakeOrigin({})).toBe('https://browser-intake-datadoghq.com');
  expect(intakeOrigin({ site: 'ap2.datadoghq.com' })).toBe(
    'https://browser-intake-ap2-datadoghq.com',
  );
  expect(intakeOrigin({ proxy: 'https://rum.stock.test/in' })).toBe('https://rum.stock.test');
});
