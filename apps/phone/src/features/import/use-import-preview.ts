import { readFarmNow } from '@stockbook/device/import/farm-now';
import { type ImportPlan, planImport } from '@stockbook/device/import/plan-import';
import { type Answers, openQuestions } from '@stockbook/domain/import/file-question';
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
      const context = { ...(await readFarmNow(device, farmId)), answers };
      const reading = await readImport(file.sheets, context, half(0));
      if (!reading.read) return reading;
      const { rows, problems: unread, facts } = reading.read;
      const plan = await planImport(device, farmId, rows, {
        unread,
        answers,
        facts,
        onProgress: half(0.5),
      });
      const questions = [...reading.questions, ...plan.fileQuestions];
      return {
        ...reading,
        questions,
        plan: openQuestions(questions, answers).length > 0 ? undefined : plan,
      };
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
}
