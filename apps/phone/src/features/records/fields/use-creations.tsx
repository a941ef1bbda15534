import { addNamed } from '@stockbook/device/setup/named-rows';
import type { Contact } from '@stockbook/domain/model/contact';
import { nameKey } from '@stockbook/domain/model/setup';
import type { StockType } from '@stockbook/domain/model/stock-type';
import { traitsOfNew } from '@stockbook/domain/species/propose';
import { refuse } from '@stockbook/domain/values/refusal';
import { useState } from 'react';
import { addOrBringBack } from '@/features/setup/add-or-bring-back';
import { useFarm } from '@/services/farm';
import type { Creation } from '@/ui/picker-sheet';
import { Segmented } from '@/ui/segmented';
import { TextField } from '@/ui/text-field';

const CATEGORIES = [
  { value: 'livestock', label: 'Livestock' },
  { value: 'other', label: 'Feed, fuel, other' },
] as const;

export function useNewLocation(): Creation<string> {
  const { farmId, device } = useFarm();
  return {
    noun: 'location',
    save: async (name) => (await addOrBringBack(device, farmId, 'locations', { name })).id,
  };
}

export function useNewContact(role: Contact['role'] = 'other'): Creation<string> {
  const { farmId, device } = useFarm();
  return {
    noun: 'contact',
    save: async (name) => (await addNamed(device, farmId, 'contacts', { name, role })).id,
  };
}

interface Whose {
  /** It is for someone else's stock, so it asks whose. */
  askOwner?: boolean;
  ownerId?: string;
}

/** It asks whether the stock is livestock, unless the record's kind has settled that. */
export function useNewStockType(
  settled: StockType['category'] | undefined,
  { askOwner, ownerId }: Whose = {},
): Creation<string> {
  const { farmId, setup, device } = useFarm();
  const [owner, setOwner] = useState('');
  const [chosen, setChosen] = useState<StockType['category']>('livestock');
  const [unit, setUnit] = useState('');
  const category = settled ?? chosen;
  const findOrAddOwner = async (): Promise<string> => {
    if (!owner.trim()) refuse('', 'Enter their owner too.');
    const known = setup.contacts.find(({ name }) => nameKey(name) === nameKey(owner));
    return (known ?? (await addNamed(device, farmId, 'contacts', { name: owner, role: 'other' })))
      .id;
  };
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
        {askOwner && (
          <TextField label="Owner" autoCapitalize="words" value={owner} onChange={setOwner} />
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
      const fields = {
        name,
        category,
        ownerId: askOwner ? await findOrAddOwner() : ownerId,
        ...(category === 'other' ? { unit: unit.trim() || undefined } : traitsOfNew(name, setup)),
      };
      return (await addOrBringBack(device, farmId, 'stockTypes', fields)).id;
    },
  };
}
