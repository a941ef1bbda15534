import type { Place } from '@stockbook/domain/ledger/placement';
import { NONE } from '@stockbook/domain/records/filter';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/services/device';
import { useFarm, useHeld } from '@/services/farm';
import { Columns } from '@/ui/block';
import { FieldError } from '@/ui/field';
import { IconButton } from '@/ui/icon-button';
import { NumberField } from '@/ui/number-field';
import { Picker } from '@/ui/picker';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { RADIUS, themedStyles } from '@/ui/theme';
import { locationOptions } from '../records/fields/place-options';
import { useNewLocation } from '../records/fields/use-creations';
import type { LotValues } from './lots';

interface LotFieldsProps {
  name: string;
  /** How many it takes, as far as it has been typed. */
  outcome: string | undefined;
  problem: string | undefined;
  place: Place;
  lot: LotValues;
  onChange: (changes: Partial<LotValues>) => void;
  onRemove: () => void;
}

export function LotFields({
  name,
  outcome,
  problem,
  place,
  lot,
  onChange,
  onRemove,
}: LotFieldsProps): ReactElement {
  const styles = useStyles();
  const { setup } = useFarm();
  const unit = setup.farm.weightUnit;
  const elsewhere = locationOptions(
    { setup, format: useFormat(), balances: useHeld('balances') },
    { chosenId: lot.toLocationId },
  ).filter(({ value }) => value !== (place.locationId ?? NONE));
  return (
    <View role="group" aria-label={name} style={styles.lot}>
      <View style={styles.heading}>
        <Text variant="label" colour="green" role="status" style={styles.title}>
          {outcome ?? name}
        </Text>
        <IconButton label={`Remove: ${name}`} icon="close" onPress={onRemove} />
      </View>
      <Columns least={96}>
        <NumberField
          autoFocus
          label="At least"
          unit={unit}
          placeholder="Any"
          value={lot.from}
          onChange={(from) => onChange({ from })}
        />
        <NumberField
          label="And under"
          unit={unit}
          placeholder="Any"
          value={lot.below}
          onChange={(below) => onChange({ below })}
        />
      </Columns>
      <Columns>
        <Picker
          label="Go to"
          options={[{ value: '', label: 'Stay here' }, ...elsewhere]}
          create={useNewLocation()}
          value={lot.toLocationId}
          onChange={(toLocationId) => onChange({ toLocationId })}
        />
        <TextField
          label="Mob name"
          placeholder="Optional"
          value={lot.toMob}
          onChange={(toMob) => onChange({ toMob })}
        />
      </Columns>
      <FieldError error={problem} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  lot: {
    gap: 12,
    padding: 12,
    paddingTop: 0,
    borderRadius: RADIUS,
    backgroundColor: colours.greenSoft,
  },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -12, marginBottom: -12 },
  title: { flex: 1 },
}));
