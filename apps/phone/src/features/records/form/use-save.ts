import type { SaveOptions } from '@stockbook/device/records/save-record';
import type { RecordInput, StockRecord } from '@stockbook/domain/model/record';
import { refuseAny } from '@stockbook/domain/values/refusal';
import { useState } from 'react';
import { withQuestions } from '@/features/corrections/with-questions';
import { useSubmit } from '@/ui/form';
import { readValues } from './read-values';
import { formFieldFor, type RecordValues } from './record-values';
import type { RecordForm } from './use-record-form';

interface Saving {
  write: (input: RecordInput, options: SaveOptions) => Promise<StockRecord>;
  /** Runs only once the record is on disk. */
  onSaved: (values: RecordValues) => void;
}

/** A form's save action: it reads what was typed, asks what the rules need asked, and writes. */
export function useSave(form: RecordForm, { write, onSaved }: Saving): () => Promise<void> {
  const [opened] = useState(form.edited);
  const save = async (values: RecordValues): Promise<void> => {
    const { input, problems } = readValues(values, form);
    refuseAny(problems);
    if (await withQuestions((asking) => write(input, { ...asking, opened }))) onSaved(values);
  };
  return useSubmit(form.fields, save, (field) => formFieldFor(field, form.values.priceMode));
}
