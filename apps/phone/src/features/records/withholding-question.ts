import type { WithholdingAnswer } from '@stockbook/device/records/save-record';
import { WithholdingStop } from '@stockbook/domain/records/withholding-stop';
import { confirm } from '@/ui/confirm';

/** Writes, and if withholding stops that, asks and writes again. False when the user goes back. */
export async function writeAskingIfWithheld(
  action: string,
  write: (answer: WithholdingAnswer) => Promise<unknown>,
): Promise<boolean> {
  try {
    await write({});
  } catch (error) {
    if (!(error instanceof WithholdingStop)) throw error;
    const question = { title: 'Still under withholding', message: error.message, action };
    if (!(await confirm({ ...question, cancel: 'Go back', destructive: true }))) return false;
    await write({ withholdingConfirmed: true });
  }
  return true;
}
