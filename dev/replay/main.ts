import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createFarm } from '@stockbook/device/setup/farms';
import { describeRowNote } from '@stockbook/domain/import/imported-row';
import { FIRST_DAY, isDay } from '@stockbook/domain/values/day';
import { checkSheetSize } from '@stockbook/files/sheet/read-sheets';
import { openNodeDevice } from '../node-device/node-device';
import { farmFigures } from './figures';
import { importFile } from './import-file';

const USAGE =
  'Usage: npm run -s replay -- [--unit kg|lb] [--from YYYY-MM-DD] [--to YYYY-MM-DD] FILE...';

async function replay(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    options: { unit: { type: 'string' }, from: { type: 'string' }, to: { type: 'string' } },
    allowPositionals: true,
  });
  const device = await openNodeDevice();
  const { unit = 'kg', from = FIRST_DAY, to = device.today() } = values;
  if (files.length === 0 || (unit !== 'kg' && unit !== 'lb') || !isDay(from) || !isDay(to))
    throw new Error(USAGE);
  if (from > to) throw new Error('--from is later than --to.');

  const currency = unit === 'lb' ? 'USD' : 'NZD';
  const farm = await createFarm(device, { name: 'Replay', currency, weightUnit: unit });
  for (const file of files) {
    // npm runs scripts from the root, and gives the folder that it was called from as INIT_CWD.
    const path = resolve(process.env.INIT_CWD ?? '.', file);
    if (files.length > 1) console.error(`${basename(file)}:`);
    checkSheetSize((await stat(path)).size);
    const { leftOut } = await importFile(device, farm.id, await readFile(path));
    for (const note of leftOut) console.error(describeRowNote(note));
  }
  console.log(JSON.stringify(await farmFigures(device, farm.id, { from, to }), null, 2));
}

await replay().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
