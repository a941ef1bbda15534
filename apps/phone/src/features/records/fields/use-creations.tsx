import type { StockType } from '@stockbook/domain/model/stock-type';
import { useState } from 'react';
import { addOrBringBack } from '@/features/setup/add-or-bring-back';
import { useDevice } from '@/services/device';
import { useFarm } from '@/services/farm';
import type { Creation } from '@/ui/picker-sheet';
import { Segmented } from '@/ui/segmented';
import { TextField } from '@/ui/text-field';

const CATEGORIES = [
  { value: 'livestock', label: 'Livestock' },
  { value: 'other', label: 'Feed, fuel, other' },
] as const;

export function useNewLocation(): Creation<string> {
  const device = useDevice();
  const { farmId } = useFarm();
  return {
    noun: 'location',
    save: async (name) => (await addOrBringBack(device, farmId, 'locations', { name })).id,
  };
}

/** It asks whether the stock is livestock, unless the record's kind has settled that. */
export function useNewStockType(settled: StockType['category'] | undefined): Creation<string> {
  const device = useDevice();
  const { farmId } = useFarm();
  const [chosen, setChosen] = useState<StockType['category']>('livestock');
  const [unit, setUnit] = useState('');
  const category = settled ?? chosen;
  return {
    noun: 'stock type',
    fields: (
      <>
        {!settled && (
          <Segmented
            label="What is it?"
            options={CATEGORIES}
            value={category}
            onChange={setChosen}
          />
        )}
        {category === 'other' && (
          <TextField
            label="Counted in"
            placeholder="bales, L, kg, t"
            autoCapitalize="none"
            value={unit}
            onChange={setUnit}
          />
        )}
      </>
    ),
    save: async (name) => {
      const fields = { name, category, unit: (category === 'other' && unit.trim()) || undefined };
      return (await addOrBringBack(device, farmId, 'stockTypes', fields)).id;
    },
  };
}
