import type { AnimalNow, Herd } from '@stockbook/domain/animals/herd';
import { MOST_LISTED, MOST_WEIGHT_MILLI } from '@stockbook/domain/animals/readings';
import { animalName, readTag, type Tags } from '@stockbook/domain/animals/tags';
import {
  type RunEnding,
  type RunPlan,
  type RunReading,
  runRecords,
  type YardRun,
} from '@stockbook/domain/animals/yard-run';
import type { Asking } from '@stockbook/domain/corrections/question';
import { type Animal, animalSchema } from '@stockbook/domain/model/animal';
import type { StockRecord } from '@stockbook/domain/model/record';
import { refuse, refuseAny, schemaProblems } from '@stockbook/domain/values/refusal';
import { type Device, readFarm } from '../device';
import { lastEnteredId } from '../records/recent-records';
import { writeRecords } from '../records/write-records';
import { type FarmCopy, liveCopy } from '../store/farm-copy';
import { newAnimal, refuseTooMany, writeNewAnimals } from './new-animals';
import { herdOf } from './read-herd';
import { changeHerd, requireAnimal } from './save-animal';
import {
  newInRun,
  removeRun,
  requireRun,
  shown,
  storedReading,
  storedRun,
  withItsReadings,
} from './stored-run';

/** Resolves once it is on disk. The farm itself is unchanged. */
function changeRun<Result>(
  device: Device,
  farmId: string,
  work: (farm: FarmCopy) => Promise<Result>,
): Promise<Result> {
  return device.store.write(async (sql) => work(await liveCopy(sql, farmId)));
}

/** For a run that has begun, this changes its plan and keeps its readings. */
export function startRun(device: Device, farmId: string, plan: RunPlan): Promise<void> {
  const { kind, stockTypeId, locationId, mob } = plan;
  return changeRun(device, farmId, async (farm) => {
    const fresh = { id: device.newId(), date: device.today(), count: 0, turns: 0 };
    const begun = await storedRun(farm).read(farm.sql);
    const run = begun?.count ? begun : fresh;
    await storedRun(farm).write(farm.sql, { ...run, kind, stockTypeId, locationId, mob });
  });
}

export function readRun(device: Device, farmId: string): Promise<YardRun | undefined> {
  return readFarm(device, farmId, async (farm) => {
    const run = await storedRun(farm).read(farm.sql);
    return run && withItsReadings(farm, run, await herdOf(device, farm));
  });
}

export function discardRun(device: Device, farmId: string): Promise<void> {
  return changeRun(device, farmId, removeRun);
}

function checkWeight(weightMilli = 1): void {
  if (!Number.isInteger(weightMilli) || weightMilli <= 0 || weightMilli > MOST_WEIGHT_MILLI)
    refuse('weightMilli', 'Enter a weight above 0, up to 10,000.');
}

async function newFor(device: Device, farm: FarmCopy, herd: Herd, tags: Tags): Promise<Animal> {
  const made = newInRun(farm, animalName(tags));
  const animal = (await made.read(farm.sql)) ?? newAnimal(device, herd, tags);
  refuseAny(schemaProblems(animalSchema, animal));
  await made.write(farm.sql, animal);
  return animal;
}

export type Taken = { reading: RunReading; repeat: boolean } | { among: AnimalNow[] };

/** A repeat replaces its reading, but keeps the weight if it has none, since readers read twice. */
export function takeReading(
  device: Device,
  farmId: string,
  { tag = '', weightMilli, animalId }: { tag?: string; weightMilli?: number; animalId?: string },
): Promise<Taken> {
  return changeRun(device, farmId, async (farm) => {
    checkWeight(weightMilli);
    const [run, herd] = [await requireRun(farm), await herdOf(device, farm)];
    const tags = animalId ? { vid: '' } : readTag(tag);
    if ('problem' in tags) refuse('tag', tags.problem);
    const among = animalId ? [requireAnimal(herd, animalId)] : herd.match(tags);
    if (among.length > 1) return { among };
    const animal = among[0]?.animal ?? (await newFor(device, farm, herd, tags));

    const stored = storedReading(farm, animal.id);
    const earlier = await stored.read(farm.sql);
    const count = run.count + (earlier ? 0 : 1);
    if (count > MOST_LISTED)
      refuse('tag', 'A run takes up to 5,000 animals. Finish it, and start another.');
    if (among.length === 0) refuseTooMany(herd, count);
    const reading = { animal, weightMilli: weightMilli ?? earlier?.weightMilli, turn: run.turns };
    const next = {
      ...run,
      count,
      turns: run.turns + 1,
      date: run.count ? run.date : device.today(),
    };
    await stored.write(farm.sql, reading);
    await storedRun(farm).write(farm.sql, next);
    return { reading: shown(reading, next, herd), repeat: !!earlier };
  });
}

export function weighReading(
  device: Device,
  farmId: string,
  animalId: string,
  weightMilli: number | undefined,
): Promise<RunReading> {
  return changeRun(device, farmId, async (farm) => {
    checkWeight(weightMilli);
    const stored = storedReading(farm, animalId);
    const earlier = (await stored.read(farm.sql)) ?? refuse('', 'Read that animal’s tag again.');
    const reading = { ...earlier, weightMilli };
    await stored.write(farm.sql, reading);
    return shown(reading, await requireRun(farm), await herdOf(device, farm));
  });
}

export function removeReading(device: Device, farmId: string, animalId: string): Promise<void> {
  return changeRun(device, farmId, async (farm) => {
    const [run, stored] = [await requireRun(farm), storedReading(farm, animalId)];
    if (!(await stored.read(farm.sql))) return;
    await stored.write(farm.sql, undefined);
    await storedRun(farm).write(farm.sql, { ...run, count: run.count - 1 });
  });
}

/** Its animals and records are saved, and the run ends, together or not at all. */
export function finishRun(
  device: Device,
  farmId: string,
  ending: RunEnding = {},
  asking?: Asking,
): Promise<StockRecord> {
  return changeHerd(device, farmId, async (change, herd) => {
    const run = await withItsReadings(change, await requireRun(change), herd);
    const { records, main } = runRecords(run, herd, ending);
    const added = run.readings.flatMap(({ isNew, now }) => (isNew ? now.animal : []));
    await writeNewAnimals(change, herd, added);
    const lines = records.map((patch) => ({ patch, id: patch === main ? run.id : undefined }));
    const saved = await writeRecords(change, lines, asking);
    await lastEnteredId(farmId).write(change.sql, run.id);
    await removeRun(change);
    return saved[records.indexOf(main)] as StockRecord;
  });
}
