import { readFarmNow } from '@stockbook/device/import/farm-now';
import { type ImportPlan, planImport } from '@stockbook/device/import/plan-import';
import { type Answers, openQuestions } from '@stockbook/domain/import/file-question';
import { type KindTotal, totalsByKind } from '@stockbook/domain/import/kind-totals';
import type { RecordKind } from '@stockbook/domain/model/record';
import { type OnProgress, stageOf } from '@stockbook/domain/values/steps';
import { type ImportReading, readImport } from '@stockbook/files/import/read-import';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useFarm } from '@/services/farm';
import type { ChosenFile } from './chosen-file';
import { toHundredths } from './long-work';

export interface ImportPreview extends ImportReading {
  /** Present once no question is open. */
  plan?: ImportPlan;
  totals?: Map<RecordKind, KindTotal>;
}

interface Previewing {
  /** The last one stays while the next is worked out. */
  preview: ImportPreview | undefined;
  error: Error | null;
  /** Undefined once it is worked out. */
  progress: number | undefined;
  answers: Answers;
  answer: (key: string, value: string) => void;
}

/** A phone has no room for two plans of a longer file, so only the last one's questions stay. */
const MOST_ROWS_PLANNED_TWICE = 20_000;

export function useImportPreview(file: ChosenFile): Previewing {
  const { farmId, device } = useFarm();
  const queries = useQueryClient();
  const [answers, setAnswers] = useState(file.remembered.answers);
  const [progress, setProgress] = useState(0);
  const queryKey = ['import', file.id, answers];
  const {
    data: preview,
    error,
    isFetching,
  } = useQuery({
    queryKey,
    async queryFn({ signal }): Promise<ImportPreview> {
      const onProgress: OnProgress = (share) => {
        if (signal.aborted) throw new Error('This preview is no longer wanted.');
        setProgress(toHundredths(share));
      };
      const context = { ...(await readFarmNow(device, farmId)), answers };
      const reading = await readImport(file.sheets, context, stageOf(onProgress, 0, 0.5));
      if (!reading.read) return reading;
      const { rows, problems: unread, facts } = reading.read;
      const plan = await planImport(device, farmId, rows, {
        unread,
        answers,
        facts,
        onProgress: stageOf(onProgress, 0.5, 0.97),
      });
      const questions = [...reading.questions, ...plan.fileQuestions];
      return {
        ...reading,
        questions,
        totals: await totalsByKind(plan.records, stageOf(onProgress, 0.97, 1)),
        plan: openQuestions(questions, answers).length > 0 ? undefined : plan,
      };
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });

  const answer = (key: string, value: string): void => {
    if ((answers[key] ?? '') === value) return;
    queries.setQueryData<ImportPreview>(queryKey, (last) =>
      last && last.source.rows.length > MOST_ROWS_PLANNED_TWICE
        ? { ...last, read: undefined, plan: undefined }
        : undefined,
    );
    setProgress(0);
    setAnswers({ ...answers, [key]: value || undefined });
  };
  return { preview, error, progress: isFetching ? progress : undefined, answers, answer };
}
