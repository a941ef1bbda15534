import type { ClosedYear } from '@stockbook/domain/model/closed-year';
import { tradingAccount } from '@stockbook/domain/reports/trading-account';
import { type DayRange, daysBetween } from '@stockbook/domain/values/day';
import { refuse } from '@stockbook/domain/values/refusal';
import { type ClosedFigures, closedFiguresOf } from '@stockbook/domain/year-end/closed-figures';
import { type Device, farmSetup } from '../device';
import { changeFarm } from '../farm-change';
import { ledgerSource } from '../ledger/source';
import { requireRow } from '../store/rows';

export async function figuresOfYear(
  device: Device,
  farmId: string,
  year: DayRange,
): Promise<ClosedFigures> {
  const setup = await farmSetup(device, farmId);
  return closedFiguresOf(await tradingAccount(ledgerSource(device, farmId), year, setup));
}

function changeClosedYears(
  device: Device,
  farmId: string,
  changed: (years: ClosedYear[]) => ClosedYear[],
): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    const { closedYears = [] } = await requireRow(change, 'farms', farmId);
    const years = changed(closedYears).sort((a, b) => daysBetween(b.to, a.to));
    await change.edit('farms', farmId, { closedYears: years.length > 0 ? years : undefined });
  });
}

/** Locks every record up to its last day. Closing a closed year accepts its figures as they now are. */
export async function closeYear(
  device: Device,
  farmId: string,
  { from, to }: DayRange,
): Promise<void> {
  if (to > device.today()) refuse('', `This year runs until ${device.format.day(to)}.`);
  let figures: ClosedFigures;
  let revision: number;
  // The year is read a month at a time, and a backup may fetch a change meanwhile.
  do {
    revision = device.workingSet.revision(farmId);
    figures = await figuresOfYear(device, farmId, { from, to });
  } while (revision !== device.workingSet.revision(farmId));
  const closed = { from, to, closedAt: device.now(), ...figures };
  await changeClosedYears(device, farmId, (years) => [
    ...years.filter((each) => each.to !== to),
    closed,
  ]);
}

/** Later years reopen with it, since they open at its closing figures. */
export function reopenYear(device: Device, farmId: string, { from }: DayRange): Promise<void> {
  return changeClosedYears(device, farmId, (years) => years.filter(({ to }) => to < from));
}
