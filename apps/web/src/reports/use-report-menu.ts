import { createSetup } from '@stockbook/domain/model/setup';
import { farmUses } from '@stockbook/domain/records/features';
import { reportMenu, type ReportMenu } from '@stockbook/domain/reports/catalogue';
import { viewFarms, viewSetup } from '@stockbook/protocol/view';
import { useMemo } from 'react';
import { useRead } from '../api/client';

export function useReportMenu(farmId: string): ReportMenu {
  const { data: rows } = useRead(viewSetup, { params: { farmId } });
  const { data: listings } = useRead(viewFarms, {});
  return useMemo(() => {
    const { rarerKinds = [], hasAnimals } = listings?.find(({ farm }) => farm.id === farmId) ?? {};
    // No report's feature is told by the balances.
    const farm = rows && { setup: createSetup(rows), balances: [], rarerKinds, hasAnimals };
    return reportMenu((feature) => farm !== undefined && farmUses(farm, feature));
  }, [farmId, rows, listings]);
}
