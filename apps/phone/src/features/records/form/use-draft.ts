import { type Draft, keepDraft, readDraft } from '@stockbook/device/records/draft';
import { RECORD_KINDS, type RecordKind } from '@stockbook/domain/model/record';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useDevice } from '@/services/device';
import { useFarmQuery } from '@/services/farm-query';
import { BLANK_VALUES, PLAIN_FIELDS, type RecordValues } from './record-values';
import type { RecordForm } from './use-record-form';

/**
 * A choice from a picker is one tap to make again, so it takes typing to make a draft. What was
 * `carried` from the record before was not typed here.
 */
export function hasTyping(values: RecordValues, carried = BLANK_VALUES): boolean {
  const typed = PLAIN_FIELDS.filter(({ holds }) => holds === 'text' || holds === 'figure');
  return [
    ...typed.map(({ name }) => values[name] !== carried[name] && values[name]),
    ...values.fees.map(({ value }) => value),
    ...Object.values(values.customValues),
  ].some(Boolean);
}

/** Stores the form at each change, so that it outlasts a phone call or a flat battery. */
export function useKeepDraft(
  { fields, kind, setup }: RecordForm,
  start: Draft<RecordValues>,
  carried: RecordValues | undefined,
): void {
  const device = useDevice();
  const farmId = setup.farm.id;
  const { subscribe } = fields;
  useEffect(() => {
    const { recordId, openedFor } = start;
    // Until something is typed here, the stored draft may be another form's.
    let owned = hasTyping(start.values, carried);
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const draft = hasTyping(values, carried) ? { recordId, openedFor, values } : undefined;
        owned ||= draft !== undefined;
        // Save reports a full disk, and until then the form still holds what was typed.
        if (owned) keepDraft(device, farmId, kind, draft).catch(() => undefined);
      },
    });
  }, [device, farmId, kind, start, carried, subscribe]);
}

export function useDraftKinds(): readonly RecordKind[] {
  // A draft is no change to the farm, so they are read again each time the screen is shown.
  const query = useFarmQuery(['drafts', useIsFocused()], (device, farmId) =>
    Promise.all(RECORD_KINDS.map((kind) => readDraft(device, farmId, kind))),
  );
  return RECORD_KINDS.filter((_, index) => query.data?.[index]);
}
