import type { Balance } from '@stockbook/domain/ledger/balance';
import { groupMeant } from '@stockbook/domain/ledger/cohort';
import { placeKey } from '@stockbook/domain/ledger/placement';
import { compareNames } from '@stockbook/domain/model/setup';
import { isLivestock } from '@stockbook/domain/model/stock-type';
import { describePlace } from '@stockbook/domain/records/describe';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { Picker } from '@/ui/picker';
import type { Source } from './draft-values';

interface SourcePickerProps {
  label: string;
  balances: readonly Balance[];
  source: Source | null;
  onChange: (source: Source) => void;
}

const keyOf = (source: Source): string => placeKey(source) + (groupMeant(source) ?? '');

/** Each place's livestock, followed by its mobs. */
export function SourcePicker({
  label,
  balances,
  source,
  onChange,
}: SourcePickerProps): ReactElement {
  const { setup, format } = useFarm();
  const held = balances
    .filter((each) => each.quantityMilli > 0 && isLivestock(setup.stockType(each.stockTypeId)))
    .sort((a, b) => compareNames(describePlace(a, setup), describePlace(b, setup)))
    .flatMap(({ stockTypeId, locationId, quantityMilli, mobs = [] }) => {
      const whole = mobs.find((each) => each.quantityMilli === quantityMilli);
      const place: Source = { stockTypeId, locationId };
      const asMob = { ...place, mob: whole?.mob };
      return [
        {
          source: source && keyOf(source) === keyOf(asMob) ? asMob : place,
          name: whole?.mob,
          quantityMilli,
        },
        ...(whole ? [] : mobs).map(({ mob, quantityMilli }) => ({
          source: { ...place, mob },
          name: mob,
          quantityMilli,
        })),
      ];
    });
  if (source && !held.some((each) => keyOf(each.source) === keyOf(source))) {
    held.push({ source, name: source.mob, quantityMilli: 0 });
  }
  const options = held.map((each) => ({
    value: keyOf(each.source),
    label: [each.name, describePlace(each.source, setup)].filter(Boolean).join(' · '),
    figure: `${format.quantity(each.quantityMilli)} head`,
  }));
  const choose = (key: string): void => {
    const chosen = held.find((each) => keyOf(each.source) === key);
    if (chosen) onChange(chosen.source);
  };
  return (
    <Picker label={label} options={options} value={source ? keyOf(source) : ''} onChange={choose} />
  );
}
