import { farmUses, type Feature } from '@stockbook/domain/records/features';
import { useFarm, useHeld } from './farm';

export type Uses = (feature: Feature) => boolean;

/** Tells which features the open farm uses, so that it is shown no others. */
export function useFeatures(): Uses {
  const farm = { setup: useFarm().setup, balances: useHeld('balances') };
  return (feature) => farmUses(farm, feature);
}
