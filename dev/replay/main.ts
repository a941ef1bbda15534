import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { Device } from '@stockbook/device/device';
import { createFarm } from '@stockbook/device/setup/farms';
import { describeRowNote } from '@stockbook/domain/import/imported-row';
import type { Farm, WeightUnit } from '@stockbook/domain/model/farm';
import { FIRST_DAY, isDay } from '@stockbook/domain/values/day';
import { checkSheetSize } from '@stockbook/files/sheet/read-sheets';
import { openNodeDevice } from '../node-device/node-device';
import { openNodeSqlite } from '../node-device/node-sqlite';
import { copyDatabase } from './copy-database';
import { farmFigures } from './figures';
import { importFile } from './import-file';

const USAGE = `Usage: npm run -s replay -- [--unit kg|lb] [--from YYYY-MM-DD] [--to YYYY-MM-DD]
  [--yes] [--database FILE] FILE...`;

/** npm runs scripts from the root, and gives the folder that it was called from as INIT_CWD. */
const pathOf = (file: string): string => resolve(process.env.INIT_CWD ?? '.', file);

function firstFarm({ workingSet }: Device, unit?: WeightUnit): Farm {
  const farm = workingSet.farms()[0]?.farm;
  if (!farm) throw new Error('That database holds no farm.');
  if (unit && unit !== farm.weightUnit)
    throw new Error(`${farm.name} weighs in ${farm.weightUnit}.`);
  return farm;
}

function scratchFarm(device: Device, weightUnit: WeightUnit = 'kg'): Promise<Farm> {
  const currency = weightUnit === 'lb' ? 'USD' : 'NZD';
  return createFarm(device, { name: 'Replay', currency, weightUnit });
}

async function replay(): Promise<void> {
  const text = { type: 'string' } as const;
  const { values, positionals: files } = parseArgs({
    options: { unit: text, from: text, to: text, database: text, yes: { type: 'boolean' } },
    allowPositionals: true,
  });
  const { database, unit, yes } = values;
  if (!database && files.length === 0) throw new Error(USAGE);
  if (unit !== undefined && unit !== 'kg' && unit !== 'lb') throw new Error(USAGE);
  const sqlite = openNodeSqlite(database && copyDatabase(pathOf(database)));
  const device = await openNodeDevice({ sqlite });
  const { from = FIRST_DAY, to = device.today() } = values;
  if (!isDay(from) || !isDay(to)) throw new Error(USAGE);
  if (from > to) throw new Error('--from is later than --to.');

  const farm = database ? firstFarm(device, unit) : await scratchFarm(device, unit);
  for (const path of files.map(pathOf)) {
    if (files.length > 1) console.error(`${basename(path)}:`);
    checkSheetSize((await stat(path)).size);
    const { leftOut, remarks } = await importFile(
      device,
      farm.id,
      await readFile(path),
      {},
      { yes },
    );
    for (const line of [...remarks, ...leftOut.map(describeRowNote)]) console.error(line);
  }
  console.log(JSON.stringify(await farmFigures(device, farm.id, { from, to }), null, 2));
  await device.store.close();
}

await replay().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
