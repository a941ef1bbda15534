import type { Health } from '@stockbook/domain/model/attachment';
import { nameKey } from '@stockbook/domain/model/setup';
import { type RegisterEntry, treatmentRegister } from '@stockbook/domain/reports/treatments';
import { addDays, type Day, LAST_DAY, startOfMonth } from '@stockbook/domain/values/day';
import { type Device, farmSetup, readFarm } from '../device';
import { TREATMENTS } from '../ledger/entries';
import { ledgerSource } from '../ledger/source';
import { selectBodies, selectValue } from '../store/sqlite';

const TREATMENTS_REMEMBERED = 1000;
const PAGE_ENTRIES = 15;
const PAGE_MONTHS = 4;

/** The latest use of each product, latest first, for filling in its dose and withholding days. */
export async function rememberedProducts(device: Device, farmId: string): Promise<Health[]> {
  const uses = await readFarm(device, farmId, ({ sql, copy }) =>
    selectBodies<Health>(
      sql,
      `SELECT body -> '$.health' AS body FROM ${TREATMENTS}
       ORDER BY treated_on DESC, day_order DESC LIMIT ${TREATMENTS_REMEMBERED}`,
      [copy],
    ),
  );
  const latest = new Map<string, Health>();
  for (const use of uses) {
    const key = nameKey(use.product);
    if (!latest.has(key)) latest.set(key, use);
  }
  return [...latest.values()];
}

export interface RegisterPage {
  /** Newest first. */
  entries: RegisterEntry[];
  /** The `upTo` of the next page, if there is one. */
  next?: Day;
}

/** Replays only months that have a treatment, and only a few of them. */
export async function registerPage(
  device: Device,
  farmId: string,
  upTo: Day = LAST_DAY,
): Promise<RegisterPage> {
  const latestUpTo = (day: Day): Promise<Day | undefined> =>
    readFarm(device, farmId, ({ sql, copy }) =>
      selectValue(sql, `SELECT max(treated_on) AS value FROM ${TREATMENTS} AND treated_on <= ?2`, [
        copy,
        day,
      ]),
    );
  const source = ledgerSource(device, farmId);
  const setup = await farmSetup(device, farmId);
  const entries: RegisterEntry[] = [];
  let next = await latestUpTo(upTo);
  for (let months = 0; next && months < PAGE_MONTHS && entries.length < PAGE_ENTRIES; months++) {
    const from = startOfMonth(next);
    entries.push(
      ...(await treatmentRegister(source, { from, to: next }, setup)).treatments.reverse(),
    );
    next = await latestUpTo(addDays(from, -1));
  }
  return { entries, next };
}
