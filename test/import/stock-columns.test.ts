import { expect, test } from 'vitest';
import { lines, opening } from './farmers-sheets';
import { farmWith, stockOf } from './records-read';

test.each([
  [
    'an event for each row, and a total across',
    'Date,Event,Ewes,Lambs,Total',
    '14/08/2025,Opening,500,0,500',
    '20/09/2025,Born,,600,600',
    '20/12/2025,Sold,20,300,320',
  ],
  [
    'remarks and minuses',
    'Date,Details,Ewes,Lambs,Head',
    '14/08/2025,Bought at the fair,500,,500',
    '20/09/2025,Lambs born,,+600,600',
    '20/12/2025,Sold to the works,-20,-300,-320',
  ],
  [
    'each month’s opening brought forward',
    'Date,Event,Ewes,Lambs',
    '14/08/2025,Opening,500,',
    '14/09/2025,Opening,500,600',
    '20/12/2025,Sold,20,300',
  ],
  [
    'the kind in each heading',
    'Date,Ewes bought,Sold Ewes,Lambs born,Lambs - sales',
    '14/08/2025,500,,600,',
    '20/12/2025,,20,,300',
  ],
  [
    'each stock type merged over its kinds',
    ',Ewes,,,Lambs,,,',
    'Date,Bought,Sold,Died,Born,Sold,Died,Notes',
    '14/08/2025,500,,,600,,,Cold spring',
    '20/12/2025,,15,5,,290,10,',
  ],
])('a column for each stock type is read with %s', async (_, ...rows) => {
  const farm = await farmWith([lines(...rows)]);
  expect(await farm.stock()).toEqual({ Ewes: 480, Lambs: 300 });
  expect((await farm.records()).filter(({ priceMode }) => priceMode)).toEqual([]);
  expect(await farm.read(lines(...rows))).toEqual([]);
});

test('bare numbers are asked about, and a count of none is a count', async () => {
  const farm = await farmWith([opening('Cows,50,River', 'Calves,9,River')]);
  const sheet = lines('Date,Paddock,No. of cows,Calves', '30/06/2025,River,40,0', ',Hill,30,');
  await expect(farm.add(sheet, {}, { yes: true })).rejects.toThrow(/^What are these numbers\?$/);
  await farm.add(sheet, { 'all:kind': 'count' });
  expect(await farm.stock()).toEqual({ 'Cows at River': 40, 'Cows at Hill': 30 });
});

test('a year’s reconciliation may have its kinds down the side', async () => {
  const sheet = lines(
    ',Ewes,Lambs,Rams',
    'Opening,500,0,10',
    'Natural increase,,600,',
    'Sales,100,500,',
    'Closing,398,100,10',
  );
  expect(await stockOf(sheet, { 'all:date': '2025-06-30', 'word:closing': 'leaveOut' })).toEqual({
    Ewes: 400,
    Lambs: 100,
    Rams: 10,
  });
});

test.each([
  ['Date,Ewes,Lambs born', '10,15', 'What kind of record is “Ewes”?'],
  ['Date,Event,Ewes,Romneys', 'Bought,10,15', 'What does the column “Romneys” hold?'],
  ['Date,Event,Ewes,Rams,$/hd', 'Bought,10,2,150', '$/hd could be of more than one number'],
  ['Date,Event,Ewes,Rams', 'Bought,about 9,2\n,Sold,1,', 'Ewes “about 9” is not a number.'],
  ['Date,Event,Ewes,Romneys', 'Bought,9,?\n,Bought,,5', 'What does the column “Romneys” hold?'],
  ['Date,Event,Ewes,Rams', 'Bought,-10,2', 'Ewes cannot be below zero.'],
])('%s over %s is not guessed at', async (header, cells, message) => {
  await expect(stockOf(lines(header, `14/08/2025,${cells}`))).rejects.toThrow(message);
});
