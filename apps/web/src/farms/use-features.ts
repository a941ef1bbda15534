import { createSetup } from '@stockbook/domain/model/setup';
import { farmUses, type Feature } from '@stockbook/domain/records/features';
import { viewFarms, viewSetup } from '@stockbook/protocol/view';
import { useMemo } from 'react';
import { useRead } from '../api/client';

/** Tells which features a farm uses. No page's feature is told by the balances. */
export function useFeatures(farmId: string): (feature: Feature) => boolean {
  const { data: rows } = useRead(viewSetup, { params: { farmId } });
  const { data: listings } = useRead(viewFarms, {});
  const setup = useMemo(() => rows && createSetup(rows), [rows]);
  const { rarerKinds = [], hasAnimals } = listings?.find(({ farm }) => farm.id === farmId) ?? {};
  return (feature) =>
    setup !== undefined && farmUses({ setup, balances: [], rarerKinds, hasAnimals }, feature);
}
