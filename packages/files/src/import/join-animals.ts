import { MOST_LISTED } from '@stockbook/domain/animals/readings';
import type { ImportedRow } from '@stockbook/domain/import/imported-row';
import { looseKey } from '@stockbook/domain/import/name-keys';
import { totalWeightMicro } from '@stockbook/domain/pricing/price';
import { ONE_MILLI } from '@stockbook/domain/values/decimal';
import { merged } from '@stockbook/domain/values/merged';
import { compacted } from '@stockbook/domain/values/without-undefined';
import { cutToMilli } from './read-weight';

const NAMES = ['stockType', 'location', 'toLocation'] as const;

const OWN_NAMES = {
  row: undefined,
  stockType: undefined,
  location: undefined,
  toLocation: undefined,
};
const OWN_FIGURES = {
  quantityMilli: undefined,
  totalWeightMilli: undefined,
  averageWeightMilli: undefined,
};

function isSameName(a = '', b = ''): boolean {
  return a === b || looseKey(a) === looseKey(b);
}

/** Equal for rows that differ only in their animals and NAMES. Amounts of money are each row's own, so those stay apart. */
function allButTheAnimal({ fields, animals, ...rest }: ImportedRow): string | undefined {
  if (fields.quantityMilli !== (animals?.length ?? -1) * ONE_MILLI) return undefined;
  if (
    fields.totalCents ??
    fields.carcassWeightMilli ??
    fields.fees?.some(({ basis }) => basis === 'amount')
  )
    return undefined;
  const weighed = totalWeightMicro(fields) !== undefined;
  return JSON.stringify([weighed, merged(rest, OWN_NAMES), merged(fields, OWN_FIGURES)]);
}

/** Adds a row's animal to the record above it, if they are alike in all else. */
export function joinAnimal(above: ImportedRow | undefined, row: ImportedRow): boolean {
  const [animal] = row.animals ?? [];
  if (!animal || row.fields.quantityMilli !== ONE_MILLI) return false;
  const weightMicro = totalWeightMicro(row.fields);
  animal.weightMilli ??= weightMicro && cutToMilli(weightMicro);
  const alike = allButTheAnimal(row);
  if (!alike || !above?.animals || allButTheAnimal(above) !== alike) return false;
  if (!NAMES.every((name) => isSameName(above[name], row[name]))) return false;

  const { fields } = above;
  // A second count would replace the first, so one that is too long is left to be refused.
  if (above.animals.length === MOST_LISTED && fields.kind !== 'count') return false;
  fields.totalWeightMilli =
    weightMicro && cutToMilli(weightMicro + (totalWeightMicro(fields) ?? 0));
  fields.averageWeightMilli = undefined;
  fields.quantityMilli += ONE_MILLI;
  above.animals.push(compacted(animal));
  return true;
}
