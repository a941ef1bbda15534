import type { Balance } from '@stockbook/domain/ledger/balance';
import { clearDayOf } from '@stockbook/domain/ledger/placement';
import { stillWithheldAfter } from '@stockbook/domain/ledger/withheld-stock';
import { RECORDS } from '@stockbook/domain/model/tables';
import { addDays, type Day } from '@stockbook/domain/values/day';
import { MapOf } from '@stockbook/domain/values/map-of';
import { type Device, readFarm } from '../device';
import { endOfDay, readBalancesBefore } from '../records/balances-before';
import { readRows } from '../store/rows';

/** By alarm, a warning for each that is for a treatment whose stock will not in fact be clear. */
export function stillWithheldNotes(
  device: Device,
  farmId: string,
  alarmIds: readonly string[],
): Promise<Map<string, string>> {
  return readFarm(device, farmId, async (farm) => {
    const onEveOf = new MapOf<Day, Promise<Balance[]>>((day) =>
      readBalancesBefore(farm, endOfDay(addDays(day, -1))),
    );
    const notes = new Map<string, string>();
    for (const treatment of await readRows(farm, RECORDS, alarmIds)) {
      const clearOn = clearDayOf(treatment);
      if (!clearOn) continue;
      const parts = (await onEveOf.at(clearOn)).flatMap(({ withheldParts }) => withheldParts);
      const [meat, esi] = (['meat', 'esi'] as const).map((period) =>
        stillWithheldAfter(treatment, parts, period),
      );
      const last = meat ?? esi;
      if (!last) continue;
      const until = `until ${device.format.day(last.clearOn)}: ${last.product}`;
      notes.set(treatment.id, `${meat ? 'Still withheld' : 'Not for export'} ${until}`);
    }
    return notes;
  });
}
