import { type Device, farmSetup } from '@stockbook/device/device';
import { applyImport, type PastImport } from '@stockbook/device/import/apply-import';
import { planImport } from '@stockbook/device/import/plan-import';
import { goAhead } from '@stockbook/domain/corrections/question';
import { describeRowNote, type RowNote } from '@stockbook/domain/import/imported-row';
import { refuse } from '@stockbook/domain/values/refusal';
import type { Answers } from '@stockbook/files/import/questions';
import { readImport } from '@stockbook/files/import/read-import';
import { readSheets } from '@stockbook/files/sheet/read-sheets';

/** The Import screen's steps with nobody to ask: an open question is a refusal, as is a warning without `yes`. */
export async function importFile(
  device: Device,
  farmId: string,
  bytes: Uint8Array,
  answers: Answers = {},
  { yes = false } = {},
): Promise<PastImport & { leftOut: RowNote[] }> {
  const context = { setup: await farmSetup(device, farmId), format: device.format, answers };
  const { read, questions, missing = [] } = await readImport(await readSheets(bytes), context);
  const open = questions.filter(({ key }) => !answers[key]).map(({ text }) => text);
  if (!read) refuse('', [missing, open].flat().join('\n'));
  const plan = await planImport(device, farmId, read.rows, { unread: read.problems });
  if (plan.problems.length > 0) refuse('', plan.problems.map(describeRowNote).join('\n'));
  return {
    ...(await applyImport(device, plan, 'A file', { answer: yes ? goAhead : undefined })),
    leftOut: read.leftOut,
  };
}
