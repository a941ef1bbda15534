import { groupsDiffer, startingGroup } from '@stockbook/domain/ledger/groups';
import { KINDS, takesStock } from '@stockbook/domain/records/kinds';
import { MILLI } from '@stockbook/domain/values/decimal';
import { typedFigure } from '@stockbook/domain/values/typed-number';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Picker } from '@/ui/picker';
import { OFTEN_WHOLE_MOB } from '../records/fields/quantity-field';
import { whichValues } from '../records/form/record-values';
import type { FormProps, RecordForm } from '../records/form/use-record-form';
import {
  ALL_OF_THEM,
  EVEN_MIX,
  groupOptions,
  THE_OLDEST,
  whichKey,
  whichOption,
} from './which-options';

export function hasSeveralGroups({ groups, atPlaceMilli = 0 }: RecordForm): boolean {
  return groups.some(({ quantityMilli }) => quantityMilli < atPlaceMilli);
}

function movesPart({ kind, groups, input, atPlaceMilli }: RecordForm): boolean {
  const some = input.quantityMilli !== atPlaceMilli || whichKey(input) !== THE_OLDEST.value;
  return KINDS[kind].effect === 'move' && some && groupsDiffer(groups);
}

/** Elsewhere the choice is folded away, since the oldest is the usual answer. */
export function asksWhichOnes(form: RecordForm): boolean {
  return movesPart(form) || form.values.mob !== '' || form.groups.some(({ which }) => which.mob);
}

/** Until the user chooses, a move follows the head typed to the group of that size. */
function useStartingGroup(form: RecordForm): void {
  const follows = !form.edited && !form.values.whichChosen;
  const group = movesPart(form) ? startingGroup(form.groups, form.input.quantityMilli) : undefined;
  const which = group?.which ?? {};
  const outdated = follows && whichKey(which) !== whichKey(form.input);
  const start = useEffectEvent(() => form.set(whichValues(which)));
  useEffect(() => {
    if (outdated) start();
  }, [outdated]);
}

export function WhichOnesField({ form }: FormProps): ReactElement {
  const { kind, groups, input, values, setup, format } = form;
  useStartingGroup(form);
  const options = [
    ...(takesStock(kind) ? [THE_OLDEST, EVEN_MIX] : [ALL_OF_THEM]),
    ...groupOptions(groups, setup, format),
  ];
  if (!options.some(({ value }) => value === whichKey(input))) {
    options.push({ ...whichOption(input.mob ?? 'Another group', input), figure: 'None here' });
  }
  const choose = (key: string): void => {
    const { which, quantityMilli } = options.find(({ value }) => value === key) ?? THE_OLDEST;
    const head = OFTEN_WHOLE_MOB.includes(kind) ? typedFigure(quantityMilli, MILLI, format) : '';
    form.set({ ...whichValues(which), whichChosen: true, quantity: values.quantity || head });
    form.fields.clearErrors('quantity');
  };
  return <Picker label="Which ones?" options={options} value={whichKey(input)} onChange={choose} />;
}
