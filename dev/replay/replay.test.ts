import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { frozen } from '../../test/support/format-1';
import { frozenFile } from '../../test/upgrade/support';

const MAIN = fileURLToPath(new URL('main.ts', import.meta.url));
const { files, farms } = frozen('first-phone');
const [{ range, figures }] = farms;

async function replay(...more) {
  const options = ['--import', 'tsx', MAIN, '--from', range.from, '--to', range.to, ...more];
  return JSON.parse((await promisify(execFile)(process.execPath, options)).stdout);
}

test('--database reports on the first farm of an old phone, and leaves its file alone', async () => {
  const database = await frozenFile('first-phone');
  expect(await replay('--database', database)).toMatchObject(figures);
  expect((await readFile(database)).equals(files['phone.db'])).toBe(true);
});

test('--yes sells withheld stock, and never says what a file means', async () => {
  const database = await frozenFile('first-phone');
  const sell = async (date, ...more) => {
    const sheet = `${database}.csv`;
    await writeFile(sheet, `Date,Kind,Stock type,Quantity,Location\n${date},sale,Heifers,5,South`);
    return replay('--database', database, ...more, sheet);
  };
  await expect(sell('2026-06-28')).rejects.toThrow('Heifer drench');
  const { onHand } = await sell('2026-06-28', '--yes');
  expect(onHand.find(({ stockType }) => stockType === 'Heifers').quantity).toBe(20);
  await expect(sell('04/05/2026', '--yes')).rejects.toThrow('04/05/2026');
});
