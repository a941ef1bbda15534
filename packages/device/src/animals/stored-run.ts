import { gainBetween } from '@stockbook/domain/animals/gain';
import { type Herd, unplaced } from '@stockbook/domain/animals/herd';
import type { RunReading, YardRun } from '@stockbook/domain/animals/yard-run';
import type { Animal } from '@stockbook/domain/model/animal';
import { refuse } from '@stockbook/domain/values/refusal';
import type { FarmCopy } from '../store/farm-copy';
import { readRow } from '../store/rows';
import { farmSetting, type Setting } from '../store/settings';
import { selectBodies } from '../store/sqlite';

/* A run stays on its device until it is finished. Each reading is an entry of its own. */

export interface StoredRun extends Omit<YardRun, 'readings'> {
  /** How many readings it has, and how many it has ever taken. */
  count: number;
  turns: number;
}

export interface StoredReading {
  /** As it was when it was read. A new one is saved only when the run finishes. */
  animal: Animal;
  weightMilli?: number;
  turn: number;
}

export const storedRun = ({ farmId }: FarmCopy): Setting<StoredRun> =>
  farmSetting(farmId, 'yard/run');

export const storedReading = ({ farmId }: FarmCopy, id: string): Setting<StoredReading> =>
  farmSetting(farmId, `yard/reading/${id}`);

/** The animal that this run has made for an unknown tag. */
export const newInRun = ({ farmId }: FarmCopy, tag: string): Setting<Animal> =>
  farmSetting(farmId, `yard/new/${tag.toLowerCase()}`);

export async function requireRun(farm: FarmCopy): Promise<StoredRun> {
  return (await storedRun(farm).read(farm.sql)) ?? refuse('', 'This run has ended.');
}

export function removeRun({ sql, farmId }: FarmCopy): Promise<void> {
  return sql.run('DELETE FROM settings WHERE key GLOB ?', [`${farmId}/yard/*`]);
}

export function shown(
  { animal, weightMilli }: StoredReading,
  { date }: StoredRun,
  herd: Herd,
): RunReading {
  const known = herd.get(animal.id);
  const last = { date: known?.weighedOn, weightMilli: known?.weightMilli };
  const gainMilli = gainBetween(last, { date, weightMilli });
  return { now: known ?? unplaced(animal), isNew: !known, weightMilli, gainMilli };
}

/** Since it was read, its entry may have been merged, or its EID given to an animal in the book. */
async function presentEntry(farm: FarmCopy, herd: Herd, animal: Animal): Promise<Animal> {
  if (herd.get(animal.id)) return animal;
  const wasSaved = animal.updatedAt > 0;
  const row = wasSaved ? await readRow(farm, 'animals', animal.id) : undefined;
  return (herd.get(row?.mergedIntoId) ?? herd.match({ eid: animal.eid })[0])?.animal ?? animal;
}

export async function withItsReadings(
  farm: FarmCopy,
  run: StoredRun,
  herd: Herd,
): Promise<YardRun> {
  const stored = await selectBodies<StoredReading>(
    farm.sql,
    'SELECT body FROM settings WHERE key GLOB ?',
    [`${farm.farmId}/yard/reading/*`],
  );
  const byId = new Map<string, RunReading>();
  for (const reading of stored.sort((a, b) => a.turn - b.turn)) {
    const animal = await presentEntry(farm, herd, reading.animal);
    const { weightMilli = byId.get(animal.id)?.weightMilli } = reading;
    byId.set(animal.id, shown({ ...reading, animal, weightMilli }, run, herd));
  }
  const { id, date, kind, stockTypeId, locationId, mob } = run;
  return { id, date, kind, stockTypeId, locationId, mob, readings: [...byId.values()] };
}
