import { saveTraits } from '@stockbook/device/setup/traits';
import type { Scheme } from '@stockbook/domain/model/farm';
import {
  hasSpeciesToOffer,
  likelyUnitsMilli,
  unitsInScheme,
  withLikelyTraits,
} from '@stockbook/domain/species/propose';
import { groupBySpecies } from '@stockbook/domain/species/species';
import { schemeOf } from '@stockbook/domain/species/stock-units';
import { MILLI } from '@stockbook/domain/values/decimal';
import { readTyped, typedFigure } from '@stockbook/domain/values/typed-number';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFarm } from '@/services/farm';
import { goBack } from '@/services/navigation';
import { FormNumber, SaveButton, useLeaveGuard, useSubmit } from '@/ui/form';
import { Picker } from '@/ui/picker';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { SCHEME_OPTIONS } from '../farms/farm-units';
import { readUnitsMilli, SpeciesPicker } from './species-picker';

/** Every livestock type's species and stock units, filled in from its name where it has none. */
export function SpeciesScreen(): ReactElement {
  const { farmId, setup, device, format } = useFarm();
  const [stored] = useState(setup.stockTypes);
  const [types] = useState(() =>
    groupBySpecies(withLikelyTraits(stored, schemeOf(setup.farm)), (each) => each).flatMap(
      ({ items }) => items,
    ),
  );
  const form = useForm({
    defaultValues: {
      scheme: schemeOf(setup.farm),
      species: types.map(({ species = '' }) => species),
      units: types.map(({ stockUnitsMilli }) => typedFigure(stockUnitsMilli, MILLI, format)),
    },
  });
  const { control } = form;
  const [scheme, species] = useWatch({ control, name: ['scheme', 'species'] });
  useLeaveGuard(control);

  const setUnits = (at: number, unitsMilli: number | undefined): void =>
    form.setValue(`units.${at}`, typedFigure(unitsMilli, MILLI, format));
  const chooseScheme = (chosen: Scheme): void => {
    types.forEach(({ name }, at) => {
      const stockUnitsMilli = readTyped(form.getValues(`units.${at}`), MILLI, format);
      setUnits(at, unitsInScheme({ name, species: species[at], stockUnitsMilli }, scheme, chosen));
    });
    form.setValue('scheme', chosen, { shouldDirty: true });
  };
  const chooseSpecies = (at: number, name: string, chosen: string): void => {
    const likely = likelyUnitsMilli({ name, species: chosen }, scheme);
    if (chosen !== species[at] && likely !== undefined) setUnits(at, likely);
    form.setValue(
      'species',
      species.map((each, index) => (index === at ? chosen : each)),
      { shouldDirty: true },
    );
  };

  const save = useSubmit(form, async (values) => {
    const chosen = types.map((stockType, at) => ({
      ...(stored.find(({ id }) => id === stockType.id) ?? stockType),
      species: values.species[at] || undefined,
    }));
    const traits = withLikelyTraits(chosen, values.scheme).map((stockType, at) => ({
      ...stockType,
      species: chosen[at]?.species,
      stockUnitsMilli: readUnitsMilli(values.units[at] ?? '', format, `units.${at}`),
    }));
    await saveTraits(device, farmId, values.scheme, traits);
    toast('Species and stock units saved');
    goBack();
  });

  const offered = hasSpeciesToOffer(stored);
  return (
    <Screen
      title="Species and stock units"
      padded
      footer={
        <SaveButton label={offered ? 'Use these' : 'Save'} control={control} onPress={save} />
      }
    >
      <Text variant="detail">
        {offered
          ? 'These are guessed from your names. Change any that are wrong. Nothing changes until you use them.'
          : 'Stock units say how much each head eats, and give the stocking rate.'}
      </Text>
      <Picker
        label="Count stock in"
        options={SCHEME_OPTIONS}
        value={scheme}
        onChange={chooseScheme}
      />
      {types.map(({ id, name }, at) => (
        <View key={id} style={styles.row}>
          <View style={styles.species}>
            <SpeciesPicker
              label={name}
              value={species[at]}
              onChange={(chosen) => chooseSpecies(at, name, chosen)}
            />
          </View>
          <View style={styles.units}>
            <FormNumber
              hideLabel
              control={control}
              name={`units.${at}`}
              label={`Stock units of ${name}`}
              unit={scheme}
            />
          </View>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  species: { flex: 3 },
  units: { flex: 2 },
});
