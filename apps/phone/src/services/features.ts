import { farmUses, type Feature } from '@stockbook/domain/records/features';
import { useFarm, useFarmSummary, useHeld } from './farm';

export type Uses = (feature: Feature) => boolean;

/** Tells which features the open farm uses, so that it is shown no others. */
export function useFeatures(): Uses {
  const { rarerKinds, hasAnimals } = useFarmSummary();
  const farm = { setup: useFarm().setup, balances: useHeld('balances'), rarerKinds, hasAnimals };
  return (feature) => farmUses(farm, feature);
}
