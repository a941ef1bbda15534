import { addOpeningStock, type OpeningLine } from '@stockbook/device/records/opening-stock';
import { MILLI } from '@stockbook/domain/values/decimal';
import type { Format } from '@stockbook/domain/values/format';
import { refuse } from '@stockbook/domain/values/refusal';
import { readTyped } from '@stockbook/domain/values/typed-number';
import { groupBySpecies } from '@stockbook/domain/species/species';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { withQuestions } from '@/features/corrections/with-questions';
import { useFarm, useHeld } from '@/services/farm';
import { goHome } from '@/services/navigation';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { SaveButton, useLeaveGuard, useSubmit } from '@/ui/form';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { BLANK_LINE, OpeningRow, type OpeningValues } from './opening-row';

function readLines(values: OpeningValues, format: Format): OpeningLine[] {
  return Object.entries(values).flatMap(([stockTypeId, typed]) => {
    const read = (
      field: 'quantityMilli' | 'ageMonths',
      decimals: number,
      advice: string,
    ): number | undefined =>
      typed[field].trim()
        ? (readTyped(typed[field], decimals, format) ?? refuse(`${stockTypeId}.${field}`, advice))
        : undefined;
    const quantityMilli = read('quantityMilli', MILLI, 'Enter a number, such as 120.');
    if (!quantityMilli) return [];
    const ageMonths = read('ageMonths', 0, 'Enter whole months.');
    return { stockTypeId, quantityMilli, ageMonths, locationId: typed.locationId || undefined };
  });
}

export function OpeningStockScreen(): ReactElement {
  const { farmId, setup, device } = useFarm();
  const stocked = new Set(useHeld('balances').map(({ stockTypeId }) => stockTypeId));
  // Offering a type that is already in the book would count it twice.
  const unstocked = setup.stockTypes.filter(({ id, archived }) => !archived && !stocked.has(id));
  const stockTypes = groupBySpecies(unstocked, (each) => each).flatMap(({ items }) => items);
  const form = useForm<OpeningValues>({
    values: Object.fromEntries(setup.stockTypes.map(({ id }) => [id, { ...BLANK_LINE }])),
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  useLeaveGuard(control);

  const save = useSubmit(form, async (values) => {
    const lines = readLines(values, device.format);
    if (!(await withQuestions((asking) => addOpeningStock(device, farmId, lines, asking)))) return;
    toast('Opening stock saved');
    goHome();
  });

  return (
    <Screen
      title="What do you have today?"
      actions={<Button label="Skip" variant="quiet" onPress={goHome} />}
      footer={
        stockTypes.length > 0 && (
          <SaveButton label="Save opening stock" control={control} onPress={save} />
        )
      }
    >
      <Block>
        <Text colour="muted">
          {stocked.size > 0
            ? 'For stock that is not in the book yet. To correct a number that is, record a count.'
            : 'Fill in the ones you have. Near enough will do, since a count can correct it later.'}
        </Text>
      </Block>
      <Section>
        {stockTypes.map((stockType) => (
          <OpeningRow key={stockType.id} control={control} stockType={stockType} />
        ))}
        <ListItem
          icon="plus"
          colour="green"
          title="Add a stock type"
          href="/setup/stock-types/new"
        />
      </Section>
    </Screen>
  );
}
