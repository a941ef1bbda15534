import type { Balance } from '@stockbook/domain/ledger/balance';
import type { Place } from '@stockbook/domain/ledger/placement';
import { NONE } from '@stockbook/domain/records/filter';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { ListItem } from '@/ui/list-item';
import { Picker } from '@/ui/picker';
import { locationOptions, stockTypeOptions } from '../records/fields/place-options';
import { locationIdOf } from '../records/form/read-values';

interface AddTallyLineProps {
  balances: readonly Balance[];
  onAdd: (place: Place) => void;
}

/** For stock that turns up where the book has none. */
export function AddTallyLine({ balances, onAdd }: AddTallyLineProps): ReactElement {
  const stocked = { setup: useFarm().setup, format: useFormat(), balances };
  const [chosen, setChosen] = useState<Required<Place>>();
  if (!chosen) {
    const locationId = stocked.setup.locations.length > 0 ? '' : NONE;
    return (
      <ListItem
        icon="plus"
        colour="green"
        title="Stock found somewhere else"
        onPress={() => setChosen({ stockTypeId: '', locationId })}
      />
    );
  }
  const add = (): void => {
    onAdd({ ...chosen, locationId: locationIdOf(chosen.locationId) });
    setChosen(undefined);
  };
  return (
    <Block style={styles.fields}>
      <Picker
        label="Stock type"
        options={stockTypeOptions(stocked, '', () => true)}
        value={chosen.stockTypeId}
        onChange={(stockTypeId) => setChosen({ ...chosen, stockTypeId })}
      />
      <Picker
        label="Found at"
        options={locationOptions(stocked, { chosenId: '' })}
        value={chosen.locationId}
        onChange={(locationId) => setChosen({ ...chosen, locationId })}
      />
      <Button
        label="Add its line"
        variant="secondary"
        disabled={!chosen.stockTypeId || !chosen.locationId}
        onPress={add}
      />
    </Block>
  );
}

const styles = StyleSheet.create({ fields: { paddingVertical: 16 } });
