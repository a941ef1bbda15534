import { fieldsWith } from '../model/record';
import { forEachInSteps } from '../values/steps';
import type { Candidate } from './already-held';

/** The ids of the stock types, locations and contacts that a file's records refer to. */
export interface NameUses {
  byAdded: Set<string | undefined>;
  /** Every one, with what the farm's own records of those rows now have in its place. */
  became: Map<string, string | undefined>;
}

const REFERENCES = fieldsWith({ holds: 'reference' });

export async function findNameUses(
  added: readonly Candidate[],
  all: readonly Candidate[],
): Promise<NameUses> {
  const { byAdded, became }: NameUses = { byAdded: new Set(), became: new Map() };
  await forEachInSteps(added, ({ record }) => {
    for (const field of REFERENCES) byAdded.add(record[field]);
  });
  await forEachInSteps(all, ({ record, held }) => {
    for (const field of REFERENCES) {
      const id = record[field];
      if (id) became.set(id, held?.[field] ?? became.get(id));
    }
  });
  return { byAdded, became };
}
