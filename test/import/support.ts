import { farmFigures } from '../../dev/replay/figures';
import { importFile } from '../../dev/replay/import-file';
import { emptyFarm, FARM_YEAR } from '../support/farm-year';

/** Figures with each report's rows in one order. */
export const sorted = (figures) =>
  Object.fromEntries(
    Object.entries(figures).map(([report, rows]) => [
      report,
      rows.toSorted((a, b) => JSON.stringify(a).localeCompare(JSON.stringify(b))),
    ]),
  );

export async function importingFarm(fields = {}) {
  const { device, farmId } = await emptyFarm(undefined, fields);
  return {
    device,
    farmId,
    add: (file, answers?, options?) =>
      importFile(device, farmId, Buffer.from(file), answers, options),
    figures: async (range = FARM_YEAR) => sorted(await farmFigures(device, farmId, range)),
  };
}

export async function figuresOf(file, answers?, fields?) {
  const farm = await importingFarm(fields);
  await farm.add(file, answers);
  return farm.figures();
}
