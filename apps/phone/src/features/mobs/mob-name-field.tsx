import { mobsOf } from '@stockbook/domain/ledger/mobs';
import { KINDS } from '@stockbook/domain/records/kinds';
import type { ReactElement } from 'react';
import { Suggestions } from '@/ui/suggestions';
import { PlainInput } from '../records/fields/plain-input';
import type { FormProps } from '../records/form/use-record-form';

/** Names the animals that arrive or move, or puts them in a mob that the farm has. */
export function MobNameField({ form }: FormProps): ReactElement {
  const { kind, values, balances = [] } = form;
  const field = KINDS[kind].effect === 'move' ? 'toMob' : 'mob';
  const stockTypeId = values.toStockTypeId || values.stockTypeId;
  const mobs = mobsOf(balances.filter((held) => held.stockTypeId === stockTypeId));
  const mayKeep = field === 'toMob' && form.groups.some(({ which }) => which.mob);
  return (
    <Suggestions
      offered={mobs.map(({ mob }) => mob)}
      chosen={values[field]}
      onChoose={(name) => form.set({ [field]: name })}
    >
      <PlainInput
        form={form}
        field={field}
        label="Mob name"
        placeholder={mayKeep ? 'Keep the name they have' : 'Optional'}
      />
    </Suggestions>
  );
}
