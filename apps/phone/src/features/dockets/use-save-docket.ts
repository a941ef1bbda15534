import { saveDocket } from '@stockbook/device/dockets/save-docket';
import { termsOf } from '@stockbook/domain/dockets/docket';
import { type Problem, refuseAny } from '@stockbook/domain/values/refusal';
import { useEffect, useState } from 'react';
import { useDevice } from '@/services/device';
import { goBack } from '@/services/navigation';
import { problemsOf } from '@/ui/error-message';
import { useLeaveGuard, useSubmit } from '@/ui/form';
import { toast } from '@/ui/toast';
import { withQuestions } from '../corrections/with-questions';
import { readValues } from '../records/form/read-values';
import { formFieldFor } from '../records/form/record-values';
import type { DocketForm } from './use-docket-form';
import { useTakeOffList } from './use-unreconciled';

export interface DocketSaving {
  save: () => Promise<void>;
  reconcile: () => Promise<void>;
  changed: boolean;
  /** What the last try found wrong with the lines. Any typing clears them. */
  lineProblems: readonly Problem[];
}

const NONE: readonly Problem[] = [];

export function useSaveDocket({ terms, lines, opened }: DocketForm): DocketSaving {
  const device = useDevice();
  const takeOffList = useTakeOffList();
  const { fields } = terms;
  const typed = JSON.stringify(lines.map(({ input, problems }) => [input, problems]));
  const [typedAtFirst] = useState(typed);
  const [refused, setRefused] = useState({ typed, problems: NONE });
  const changed = typed !== typedAtFirst;
  useLeaveGuard(fields.control, changed);
  useEffect(() => fields.clearErrors(), [fields, typed]);

  const shared = termsOf(lines[0]?.input ?? terms.input);
  const write = async (reconcile: boolean): Promise<void> => {
    refuseAny([
      ...lines.flatMap(({ problems }, line) => problems.map((problem) => ({ ...problem, line }))),
      ...readValues(terms.values, terms).problems,
    ]);
    const typedLines = lines.map(({ id, splitFromId, input }) => ({
      id,
      splitFromId,
      fields: input,
    }));
    const docket = { opened, lines: typedLines, terms: shared, reconcile };
    const saved = await withQuestions((asking) =>
      saveDocket(device, terms.setup.farm.id, docket, asking),
    );
    if (!saved) return;
    if (reconcile) takeOffList(saved.result.map(({ id }) => id));
    toast(reconcile ? 'Reconciled' : 'Saved');
    goBack();
  };
  const sortProblems = (error: unknown): void => {
    const all = problemsOf(error);
    const isOfTerms = ({ field }: Problem): boolean => (field.split('.')[0] ?? '') in shared;
    const problems = all.filter((problem) => lines[problem.line ?? -1] && !isOfTerms(problem));
    setRefused({ typed, problems });
    const notSaved =
      problems.length > 0
        ? [{ field: '', message: 'Not saved. Check what is marked in red.' }]
        : [];
    refuseAny([...all.filter((problem) => !problems.includes(problem)), ...notSaved]);
  };
  const fieldFor = (field: string): string =>
    formFieldFor(field.replace(/^docketFees/, 'fees'), 'total');

  return {
    save: useSubmit(fields, () => write(false).catch(sortProblems), fieldFor),
    reconcile: useSubmit(fields, () => write(true).catch(sortProblems), fieldFor),
    changed,
    lineProblems: refused.typed === typed ? refused.problems : NONE,
  };
}
