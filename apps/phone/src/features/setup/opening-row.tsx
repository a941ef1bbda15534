import { IMPLICIT_PLACE } from '@stockbook/domain/model/location';
import { isLivestock, type StockType, unitOf } from '@stockbook/domain/model/stock-type';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useNewLocation } from '@/features/records/fields/use-creations';
import { useFarm } from '@/services/farm';
import { Columns } from '@/ui/block';
import { FormNumber, FormPicker } from '@/ui/form';
import { optionOf } from '@/ui/option';
import { Text } from '@/ui/text';
import { EDGE, ruledLine, themedStyles } from '@/ui/theme';

export const BLANK_LINE = { quantityMilli: '', ageMonths: '', locationId: '' };

/** As typed, by stock type. */
export type OpeningValues = Record<string, typeof BLANK_LINE>;

interface OpeningRowProps {
  control: Control<OpeningValues>;
  stockType: StockType;
}

/** Asks only for the number until there is one, and then where they are and how old. */
export function OpeningRow({ control, stockType }: OpeningRowProps): ReactElement {
  const styles = useStyles();
  const { setup } = useFarm();
  const newLocation = useNewLocation();
  const { id, name } = stockType;
  const alive = isLivestock(stockType);
  const entered = Boolean(useWatch({ control, name: `${id}.quantityMilli` }));
  const places = setup.locations.filter(({ archived }) => !archived).map(optionOf);
  return (
    <View style={styles.row}>
      <Columns>
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
        <FormNumber
          control={control}
          name={`${id}.quantityMilli`}
          label={name}
          hideLabel
          whole={alive}
          unit={unitOf(stockType)}
        />
      </Columns>
      {entered && (
        <Columns>
          <FormPicker
            control={control}
            name={`${id}.locationId`}
            label="Where"
            options={[{ value: '', label: IMPLICIT_PLACE }, ...places]}
            create={newLocation}
          />
          {alive && (
            <FormNumber
              control={control}
              name={`${id}.ageMonths`}
              label="Age, if known"
              whole
              unit="months"
            />
          )}
        </Columns>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { gap: 8, paddingHorizontal: EDGE, paddingVertical: 8, ...ruledLine(colours) },
  name: { paddingVertical: 14 },
}));
