import { farmSetup } from '@stockbook/device/device';
import { type ImportPlan, planImport } from '@stockbook/device/import/plan-import';
import type { Answers } from '@stockbook/files/import/questions';
import { type ImportReading, readImport } from '@stockbook/files/import/read-import';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { OnProgress } from '@stockbook/domain/values/steps';
import { useDevice } from '@/services/device';
import { useFarm } from '@/services/farm';
import type { ChosenFile } from './chosen-file';

export interface ImportPreview extends ImportReading {
  /** Present once no question is open. */
  plan?: ImportPlan;
}

export function useImportPreview(
  file: ChosenFile,
  answers: Answers,
  onProgress: OnProgress,
): UseQueryResult<ImportPreview> {
  const device = useDevice();
  const { farmId } = useFarm();
  return useQuery({
    queryKey: ['import', file.id, answers],
    async queryFn({ signal }): Promise<ImportPreview> {
      const half =
        (start: number): OnProgress =>
        (share) => {
          if (signal.aborted) throw new Error('A newer answer has replaced this preview.');
          onProgress(start + share / 2);
        };
      const setup = await farmSetup(device, farmId);
      const reading = await readImport(file.sheets, {
        setup,
        format: device.format,
        answers,
        onProgress: half(0),
      });
      if (!reading.read) return reading;
      const { rows, problems: unread } = reading.read;
      const plan = await planImport(device, farmId, rows, { unread, onProgress: half(0.5) });
      return { ...reading, plan };
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
}
