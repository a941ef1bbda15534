import { expect, test } from 'vitest';
import { readTag, showEid } from './tags';

test.each([
  '982000124529577',
  '982 000124529577',
  '0982000124529577',
  'A 00000 0 982 000124529577',
  '8000F580076C2BA9',
  '3D6.00076C2BA9',
  '3d6.00076c2ba9',
  '1000000982000124529577',
  'LA 982-000124529577\r',
])('%s is one animal', (typed) => {
  expect(readTag(typed)).toEqual({ eid: '982000124529577' });
});

test('an EID keeps its zero', () => {
  expect(readTag('032 010033168453')).toEqual({ eid: '032010033168453' });
  expect(showEid('032010033168453')).toBe('032 010033168453');
});

test.each(['9.82E+14', '9,82E+14', '9.82000124529577e14'])('%s was spoilt', (typed) => {
  expect(readTag(typed)).toEqual({ problem: expect.stringContaining('spoilt by a spreadsheet') });
});

test('an EID with a digit lost or doubled is not taken for a VID', () => {
  expect(readTag('98200012452957')).toEqual({ problem: 'An EID has 15 digits, and this has 14.' });
  expect(readTag('9820001245295777')).toEqual({
    problem: 'An EID has 15 digits, and this has 16.',
  });
});

test.each(['001', '1', '891E3', 'UK 123456 700001'])('%s is a VID as it stands', (vid) => {
  expect(readTag(vid)).toEqual({ vid });
});
