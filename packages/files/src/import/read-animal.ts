import type { ImportedAnimal, ImportedRow } from '@stockbook/domain/import/imported-row';
import { totalWeightMicro } from '@stockbook/domain/pricing/price';
import { ONE_MILLI } from '@stockbook/domain/values/decimal';
import type { CellReader } from './cell-reader';
import { cutToMilli } from './read-weight';
import type { TableRow } from './table';

/** Undefined for a row with no tag. A dash for one is an animal that has none. */
export function readAnimal(reader: CellReader, row: TableRow): ImportedAnimal | undefined {
  if (!reader.text(row, 'eid') && !reader.text(row, 'vid')) return undefined;
  const born = reader.name(row, 'birthDate');
  return {
    row: row.row,
    eid: reader.name(row, 'eid'),
    vid: reader.name(row, 'vid'),
    colour: reader.name(row, 'tagColour'),
    oldTags: reader.texts(row, 'oldTags').join('; ') || undefined,
    sex: reader.name(row, 'sex'),
    breed: reader.name(row, 'breed'),
    bornOn: born && reader.dayIn(born, 'birthDate'),
    dam: reader.name(row, 'dam'),
    sire: reader.name(row, 'sire'),
  };
}

/** Equal for rows that differ only in their animals. Amounts of money are each row's own, so those stay apart. */
function allButTheAnimal({ fields, animals, ...rest }: ImportedRow): string | undefined {
  if (fields.quantityMilli !== (animals?.length ?? -1) * ONE_MILLI) return undefined;
  if (
    fields.totalCents ??
    fields.carcassWeightMilli ??
    fields.fees?.some(({ basis }) => basis === 'amount')
  )
    return undefined;
  const weighed = totalWeightMicro(fields) !== undefined;
  const own = {
    row: undefined,
    quantityMilli: undefined,
    totalWeightMilli: undefined,
    averageWeightMilli: undefined,
  };
  return JSON.stringify([weighed, { ...rest, ...fields, ...own }]);
}

/** Adds a row's animal to the record above it, if they are alike in all else. */
export function joinAnimal(above: ImportedRow | undefined, row: ImportedRow): boolean {
  const [animal] = row.animals ?? [];
  if (!animal || row.fields.quantityMilli !== ONE_MILLI) return false;
  const weightMicro = totalWeightMicro(row.fields);
  animal.weightMilli = weightMicro && cutToMilli(weightMicro);
  const alike = allButTheAnimal(row);
  if (!alike || !above?.animals || allButTheAnimal(above) !== alike) return false;

  const { fields } = above;
  fields.totalWeightMilli =
    weightMicro && cutToMilli(weightMicro + (totalWeightMicro(fields) ?? 0));
  fields.averageWeightMilli = undefined;
  fields.quantityMilli += ONE_MILLI;
  above.animals.push(animal);
  return true;
}
