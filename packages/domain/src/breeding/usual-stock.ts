import type { RecordKind } from '../model/record';
import type { DefaultSources } from '../records/defaults';

/** The largest mob of breeding females for a mating or scanning, and of their young for a weaning. */
export function usualBreedingStock(
  kind: RecordKind,
  { setup, balances }: DefaultSources,
): string | undefined {
  if (kind !== 'mating' && kind !== 'scanning' && kind !== 'weaning') return undefined;
  const suited = setup.stockTypes.flatMap(({ id, bornAsId }) =>
    bornAsId ? [kind === 'weaning' ? bornAsId : id] : [],
  );
  const mobs = balances.filter(({ stockTypeId }) => suited.includes(stockTypeId));
  return mobs.sort((a, b) => b.quantityMilli - a.quantityMilli)[0]?.stockTypeId;
}
