import type { Setup } from '@stockbook/domain/model/setup';
import { isLivestock, type StockType } from '@stockbook/domain/model/stock-type';
import { likelyUnitsMilli, type Traits, traitsOfNew } from '@stockbook/domain/species/propose';
import { speciesName } from '@stockbook/domain/species/species';
import { schemeOf } from '@stockbook/domain/species/stock-units';
import { MILLI } from '@stockbook/domain/values/decimal';
import type { Format } from '@stockbook/domain/values/format';
import { typedFigure } from '@stockbook/domain/values/typed-number';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useNewContact } from '@/features/records/fields/use-creations';
import { useFarm } from '@/services/farm';
import { Columns } from '@/ui/block';
import { FormPicker, useField } from '@/ui/form';
import { NumberField } from '@/ui/number-field';
import { type Option, optionOf } from '@/ui/option';
import { Fold } from '../records/fields/fold';
import { readUnitsMilli, SpeciesPicker } from './species-picker';

/** A new type's species and stock units are null, and follow its name, until the user sets them. */
interface TraitValues extends Record<'name' | 'bornAsId' | 'growsIntoId' | 'ownerId', string> {
  species: string | null;
  stockUnitsMilli: string | null;
}

export function traitValues(stockType: StockType | undefined, format: Format): TraitValues {
  const { name = '', bornAsId = '', growsIntoId = '', ownerId = '' } = stockType ?? {};
  return {
    ...{ name, bornAsId, growsIntoId, ownerId },
    species: stockType ? (stockType.species ?? '') : null,
    stockUnitsMilli: stockType ? typedFigure(stockType.stockUnitsMilli, MILLI, format) : null,
  };
}

function shown(
  values: TraitValues,
  setup: Setup,
  format: Format,
): { species: string; units: string } {
  const species = values.species ?? traitsOfNew(values.name, setup).species ?? '';
  const likely = likelyUnitsMilli({ name: values.name, species }, schemeOf(setup.farm));
  return { species, units: values.stockUnitsMilli ?? typedFigure(likely, MILLI, format) };
}

/** Supplies have none of these. */
export function readTraits(
  values: TraitValues & Pick<StockType, 'category'>,
  setup: Setup,
  format: Format,
): Traits & Pick<StockType, 'ownerId'> {
  const given = (value: string): string | undefined => (isLivestock(values) && value) || undefined;
  const { species, units } = shown(values, setup, format);
  return {
    species: given(species),
    stockUnitsMilli: readUnitsMilli(given(units) ?? '', format, 'stockUnitsMilli'),
    bornAsId: given(values.bornAsId),
    growsIntoId: given(values.growsIntoId),
    ownerId: given(values.ownerId),
  };
}

/** Folded away under a line that says what they are. */
export function TraitFields({ stockTypeId }: { stockTypeId?: string }): ReactElement {
  const { setup, format } = useFarm();
  const { control } = useFormContext<TraitValues>();
  const values = useWatch({ control }) as TraitValues;
  const speciesField = useField<string, TraitValues>({ control, name: 'species' });
  const unitsField = useField<string, TraitValues>({ control, name: 'stockUnitsMilli' });
  const { species, units } = shown(values, setup, format);
  const scheme = schemeOf(setup.farm);
  const isKin = (other: StockType): boolean =>
    isLivestock(other) &&
    !other.archived &&
    (other.ownerId ?? '') === values.ownerId &&
    (!species || (other.species ?? species) === species);
  const kin = (chosenId: string, except?: string): Option[] => [
    ...setup.stockTypes
      .filter((other) => other.id === chosenId || (other.id !== except && isKin(other)))
      .map(optionOf),
    { value: '', label: 'None' },
  ];
  const summary = [speciesName(species), units && `${units} ${scheme} a head`].filter(Boolean);
  return (
    <Fold
      icon={summary.length > 0 ? 'pencil-outline' : 'plus'}
      label={summary.join(', ') || 'Species, stock units or owner'}
      needed={values.ownerId !== ''}
    >
      <Columns>
        <SpeciesPicker {...speciesField} label="Species" value={species} />
        <NumberField {...unitsField} label="Stock units a head" unit={scheme} value={units} />
      </Columns>
      <Columns>
        <FormPicker
          control={control}
          name="bornAsId"
          label="Young are born as"
          options={kin(values.bornAsId)}
        />
        <FormPicker
          control={control}
          name="growsIntoId"
          label="Grows into"
          options={kin(values.growsIntoId, stockTypeId)}
        />
      </Columns>
      <FormPicker
        control={control}
        name="ownerId"
        label="Owner"
        hint="Other people’s stock is counted apart, and is never traded or valued."
        options={[{ value: '', label: 'This farm' }, ...setup.contacts.map(optionOf)]}
        create={useNewContact()}
      />
    </Fold>
  );
}
