import type { Device } from '@stockbook/device/device';
import { applyImport, type PastImport } from '@stockbook/device/import/apply-import';
import { readFarmNow } from '@stockbook/device/import/farm-now';
import { planImport } from '@stockbook/device/import/plan-import';
import { type Asking, goAhead } from '@stockbook/domain/corrections/question';
import {
  type Answers,
  type FileQuestion,
  openQuestions,
} from '@stockbook/domain/import/file-question';
import { describeRowNote, type RowNote } from '@stockbook/domain/import/imported-row';
import { refuse } from '@stockbook/domain/values/refusal';
import type { OnProgress } from '@stockbook/domain/values/steps';
import { readImport } from '@stockbook/files/import/read-import';
import { readSheets } from '@stockbook/files/sheet/read-sheets';
import type { Sheet } from '@stockbook/files/sheet/sheet';

type Options = Asking & { yes?: boolean; onProgress?: OnProgress };

function refuseWithAny(lines: readonly string[]): void {
  if (lines.length > 0) refuse('', lines.join('\n'));
}

/** The Import screen's steps with nobody to ask: an open question is a refusal, as is a warning without `yes`. */
async function importSheets(
  device: Device,
  farmId: string,
  sheets: readonly Sheet[],
  answers: Answers = {},
  { yes = false, answer = yes ? goAhead : undefined, onProgress }: Options = {},
): Promise<PastImport & { leftOut: RowNote[]; remarks: string[] }> {
  const open = (asked: FileQuestion[]): string[] =>
    openQuestions(asked, answers).map(({ text }) => text);
  const context = { ...(await readFarmNow(device, farmId)), answers };
  const { read, remarks, questions, missing = [] } = await readImport(sheets, context, onProgress);
  if (!read) refuse('', [missing, open(questions)].flat().join('\n'));
  const { rows, problems: unread, facts, doubts, leftOut } = read;
  const plan = await planImport(device, farmId, rows, { unread, answers, facts, onProgress });
  refuseWithAny(open(plan.fileQuestions));
  refuseWithAny(plan.problems.map(describeRowNote));
  if (!yes) refuseWithAny(doubts.map(describeRowNote));
  return {
    ...(await applyImport(device, plan, 'A file', { answer, onProgress })),
    leftOut,
    remarks,
  };
}

/** Not async, since it would then hold the file's bytes to the end. */
export function importFile(
  device: Device,
  farmId: string,
  bytes: Uint8Array,
  answers?: Answers,
  options?: Options,
): ReturnType<typeof importSheets> {
  return readSheets(bytes, options?.onProgress).then((sheets) =>
    importSheets(device, farmId, sheets, answers, options),
  );
}
