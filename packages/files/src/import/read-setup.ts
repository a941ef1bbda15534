import { type SetupEntry, setupEntriesSchema } from '@stockbook/domain/import/setup-entries';
import type { RecordKind } from '@stockbook/domain/records/kinds';
import { speciesCalled } from '@stockbook/domain/species/species';
import { MILLI } from '@stockbook/domain/values/decimal';
import { refuse } from '@stockbook/domain/values/refusal';
import { toScaled } from '../sheet/numbers';
import { type CellReader, onlyWith } from './cell-reader';
import type { TableRow } from './table';

function readExported(text: string): SetupEntry[] {
  let entries: unknown;
  try {
    entries = JSON.parse(text);
  } catch {
    entries = undefined;
  }
  return setupEntriesSchema.allows(entries)
    ? entries
    : refuse(
        'farmSetup',
        'Farm setup is not as the export wrote it. Export again, or empty that cell.',
      );
}

/** What a row says of its stock type, and what an export says of the whole farm. */
export function readSetup(
  reader: CellReader,
  row: TableRow,
  kind: RecordKind,
): SetupEntry[] | undefined {
  const [species, exported] = [reader.name(row, 'species'), reader.text(row, 'farmSetup')];
  const units = reader.figure(row, 'stockUnits');
  const isContact = kind === 'arrived' && !reader.columns.some(({ field }) => field === 'owner');
  const owner = reader.name(row, isContact ? 'contact' : 'owner');
  const entries = exported ? readExported(exported) : undefined;
  if (!(species ?? units ?? owner)) return entries;
  const stockType = {
    name: reader.name(row, 'stockType') ?? '',
    species: species && speciesCalled(species),
    stockUnitsMilli: units && toScaled(onlyWith(units, /^$/).value, MILLI),
    owner,
  };
  return [{ stockType }, ...(entries ?? [])];
}
