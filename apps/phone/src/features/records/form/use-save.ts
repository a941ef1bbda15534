import type { SaveOptions } from '@stockbook/device/records/save-record';
import { keepsItsPlace } from '@stockbook/domain/ledger/entry';
import type { RecordInput, StockRecord } from '@stockbook/domain/model/record';
import { refuseAny } from '@stockbook/domain/values/refusal';
import { useState } from 'react';
import { useDevice } from '@/services/device';
import { useSubmit } from '@/ui/form';
import { writeAskingIfWithheld } from '../withholding-question';
import { askCountOrder } from './questions';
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
  const device = useDevice();
  const [opened] = useState(form.edited);
  const save = async (values: RecordValues): Promise<void> => {
    const { input, problems } = readValues(values, form);
    refuseAny(problems);
    const settled = form.edited && keepsItsPlace(form.edited, input);
    const order = settled
      ? { countOrder: values.countOrder || undefined }
      : await askCountOrder(device, form.setup.farm.id, [input]);
    if (!order) return;

    const saved = await writeAskingIfWithheld(
      input.kind === 'sale' ? 'Sell anyway' : 'Record anyway',
      (answer) => write(input, { ...order, ...answer, opened }),
    );
    if (saved) onSaved(values);
  };
  return useSubmit(form.fields, save, (field) => formFieldFor(field, form.values.priceMode));
}
