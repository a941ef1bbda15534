import { animalsForTags } from '@stockbook/device/animals/save-animal';
import { withReadings } from '@stockbook/domain/animals/readings';
import { addDays } from '@stockbook/domain/values/day';
import { withoutUndefined } from '@stockbook/domain/values/without-undefined';
import { testFarm } from './test-farm';

export const eidOf = (number) => `982000124529${String(number).padStart(3, '0')}`;
export const upTo = (last, first = 1) =>
  Array.from({ length: last - first + 1 }, (_, at) => first + at);

/** 60 steers at North. Yellow 1 to 30 have tags, and 50 days ago weighed 301 to 330 kg. */
export async function taggedSteers() {
  const farm = await testFarm();
  const { device, farmId, steers } = farm;
  const ago = (days) => addDays(device.today(), -days);
  const tags = upTo(30).map((number) => ({
    eid: eidOf(number),
    vid: String(number),
    vidColour: 'yellow',
  }));
  const ids = (await animalsForTags(device, farmId, tags)).map(({ animal }) => animal.id);
  const byTag = (daysAgo, kind, numbers, fields = {}, kgOf = undefined) => {
    const readings = numbers.map((number) => ({
      id: ids[number - 1],
      weightMilli: kgOf && kgOf(number) * 1000,
    }));
    const listed = withoutUndefined(withReadings(readings));
    return farm.record(ago(daysAgo), kind, numbers.length, {
      stockTypeId: steers,
      ...listed,
      ...fields,
    });
  };
  await farm.record(ago(200), 'opening', 60, { stockTypeId: steers });
  await byTag(50, 'weighing', upTo(30), {}, (number) => 300 + number);
  return { ...farm, byTag, idOf: (number) => ids[number - 1] };
}
