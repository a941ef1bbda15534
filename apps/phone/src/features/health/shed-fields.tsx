import { type Place, placeKey } from '@stockbook/domain/ledger/placement';
import { nameKey } from '@stockbook/domain/model/setup';
import { isLivestock, unitOf } from '@stockbook/domain/model/stock-type';
import { describeQuantity } from '@stockbook/domain/records/describe';
import { type ReactElement, useState } from 'react';
import { FoldButton } from '@/features/records/fields/fold';
import { FormNumber } from '@/ui/form';
import { Picker } from '@/ui/picker';
import { PickerSheet } from '@/ui/picker-sheet';
import type { FormProps, RecordForm } from '../records/form/use-record-form';

type Supply = Place & { quantityMilli: number };

/** The supplies on hand, with any that is named like the product first. */
function suppliesFor({ balances = [], setup, values }: RecordForm): Supply[] {
  const product = nameKey(values.product);
  const isProduct = ({ stockTypeId }: Place): boolean => {
    const name = nameKey(setup.stockTypeName(stockTypeId));
    return product !== '' && (name.includes(product) || product.includes(name));
  };
  const held = balances.filter(({ stockTypeId }) => !isLivestock(setup.stockType(stockTypeId)));
  const chosen = values.shedStock;
  const runOut = chosen && !held.some(({ id }) => id === placeKey(chosen));
  return [...held, ...(runOut ? [{ ...chosen, quantityMilli: 0 }] : [])].sort(
    (a, b) => Number(isProduct(b)) - Number(isProduct(a)),
  );
}

/** Takes the product out of the farm's supplies, in the same save as the treatment. */
export function ShedFields({ form }: FormProps): ReactElement | null {
  const { fields, setup, format } = form;
  const { shedStock } = form.values;
  const [choosing, setChoosing] = useState(false);
  const supplies = suppliesFor(form);
  const options = supplies.map((supply) => ({
    value: placeKey(supply),
    label: setup.stockTypeName(supply.stockTypeId),
    detail: setup.location(supply.locationId)?.name,
    figure: describeQuantity(supply.quantityMilli, setup.stockType(supply.stockTypeId), format),
  }));
  const choose = (key: string): void => {
    const { stockTypeId, locationId } = supplies.find((each) => placeKey(each) === key) ?? {};
    form.set({ shedStock: stockTypeId ? { stockTypeId, locationId } : null });
  };

  if (supplies.length === 0) return null;
  if (!shedStock) {
    return (
      <>
        <FoldButton label="Take it out of the shed" onPress={() => setChoosing(true)} />
        {choosing && (
          <PickerSheet
            title="Taken from the shed"
            options={options}
            value=""
            onChange={choose}
            onClose={() => setChoosing(false)}
          />
        )}
      </>
    );
  }
  return (
    <>
      <Picker
        label="Taken from the shed"
        options={[...options, { value: '', label: 'Nothing' }]}
        value={placeKey(shedStock)}
        onChange={choose}
      />
      <FormNumber
        control={fields.control}
        name="shedQuantity"
        label="Amount used"
        unit={unitOf(setup.stockType(shedStock.stockTypeId))}
      />
    </>
  );
}
