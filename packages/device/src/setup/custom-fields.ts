import { nameKey } from '@stockbook/domain/model/setup';
import {
  type CustomField,
  customFieldSchema,
  MOST_CUSTOM_FIELDS,
} from '@stockbook/domain/model/stock-type';
import { refuse, refuseAny, schemaProblems } from '@stockbook/domain/values/refusal';
import type { Device } from '../device';
import { changeFarm } from '../farm-change';
import { requireRow } from '../store/rows';
import { hasCustomValues } from './usage';

/** Adds the field, last or at `place`, or changes the one with its key. */
export function saveCustomField(
  device: Device,
  farmId: string,
  stockTypeId: string,
  typed: CustomField,
  place = MOST_CUSTOM_FIELDS,
): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    const { customFields = [] } = await requireRow(change, 'stockTypes', stockTypeId);
    const before = customFields.find(({ key }) => key === typed.key);
    const after = {
      ...before,
      ...typed,
      label: typed.label.trim(),
      archived: typed.archived ?? false,
    };
    refuseAny(schemaProblems(customFieldSchema, after));

    const twin = customFields.find(
      (other) => other !== before && nameKey(other.label) === nameKey(after.label),
    );
    if (twin) refuse('label', `There is already one called ${twin.label}.`);
    if (!before && customFields.length >= MOST_CUSTOM_FIELDS)
      refuse('', `A stock type can have up to ${MOST_CUSTOM_FIELDS} custom fields.`);
    if (
      before &&
      before.type !== after.type &&
      (await hasCustomValues(change, stockTypeId, after.key))
    ) {
      refuse('type', 'Records have values in this field, so what it holds cannot change.');
    }
    await change.edit('stockTypes', stockTypeId, {
      customFields: before
        ? customFields.map((field) => (field === before ? after : field))
        : [...customFields.slice(0, place), after, ...customFields.slice(place)],
    });
  });
}

/** Gives the place that it had among the type's fields. */
export function deleteCustomField(
  device: Device,
  farmId: string,
  stockTypeId: string,
  key: string,
): Promise<number> {
  return changeFarm(device, farmId, async (change) => {
    if (await hasCustomValues(change, stockTypeId, key))
      refuse('', 'Records have values in this field, so it can only be archived.');
    const { customFields = [] } = await requireRow(change, 'stockTypes', stockTypeId);
    await change.edit('stockTypes', stockTypeId, {
      customFields: customFields.filter((field) => field.key !== key),
    });
    return customFields.findIndex((field) => field.key === key);
  });
}
