import {
  keepUnfinished,
  readUnfinished,
  type Unfinished,
} from '@stockbook/device/records/unfinished';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { BLANK_VALUES, PLAIN_FIELDS, type RecordValues } from './record-values';

const TYPED = PLAIN_FIELDS.filter(
  ({ holds, field, detail }) =>
    (holds === 'figure' && field !== 'taxRateE4') ||
    (holds === 'text' && detail !== 'none' && field !== 'mob'),
);

/**
 * A choice from a picker is one tap to make again, so only typing is worth keeping. What was
 * `carried` from the record before was not typed here.
 */
export function hasTyping(values: RecordValues, carried = BLANK_VALUES): boolean {
  return [
    ...TYPED.map(({ name }) => values[name] !== carried[name] && values[name]),
    ...values.fees.map(({ value }) => value),
    ...Object.values(values.customValues),
  ].some(Boolean);
}

/** In a run, the same product given to other stock is a whole record with nothing typed. */
export function isAnother(values: RecordValues, carried: RecordValues): boolean {
  const chosen = ['date', 'stockTypeId', 'locationId', 'everywhere', 'mob', 'groupId'] as const;
  const otherStock = chosen.some((name) => values[name] !== carried[name]);
  return hasTyping(values, carried) || (values.product !== '' && otherStock);
}

/** Stores a form at each change, so that it outlasts a phone call or a flat battery. */
export function useKeepUnfinished<Values extends FieldValues>(
  form: string,
  { subscribe }: UseFormReturn<Values>,
  start: Unfinished<Values>,
  worthKeeping: (values: Values) => boolean,
): void {
  const { farmId, device } = useFarm();
  const isWorthKeeping = useEffectEvent(worthKeeping);
  useEffect(() => {
    const { recordId, openedFor } = start;
    // Until something is typed here, what is stored may have been typed for other stock.
    let owned = isWorthKeeping(start.values);
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const unfinished = isWorthKeeping(values) ? { recordId, openedFor, values } : undefined;
        owned ||= unfinished !== undefined;
        // Save reports a full disk, and until then the form still holds what was typed.
        if (owned) keepUnfinished(device, farmId, form, unfinished).catch(() => undefined);
      },
    });
  }, [device, farmId, form, start, subscribe]);
}

/** Those of the forms that were left half filled. */
export function useUnfinished(forms: readonly string[]): readonly string[] {
  // Keeping one is no change to the farm, so they are read again each time the screen is shown.
  const query = useFarmQuery(['unfinished', forms, useIsFocused()], (device, farmId) =>
    Promise.all(forms.map((form) => readUnfinished(device, farmId, form))),
  );
  return forms.filter((_, index) => query.data?.[index]);
}
