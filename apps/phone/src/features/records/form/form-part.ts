import { RECORD_FIELDS, type RecordField, type RecordKind } from '@stockbook/domain/model/record';
import type { Feature } from '@stockbook/domain/records/features';
import type { ComponentType } from 'react';
import type { PlainInputProps } from '../fields/plain-input';
import type { FormProps, RecordForm } from './use-record-form';

type FormTest = (form: RecordForm) => boolean;

interface Placing {
  /** Narrows the kinds that its first field's description gives. */
  kinds?: readonly RecordKind[];
  when?: FormTest;
  /** Farms that do not use this never see the part. */
  feature?: Feature;
  /** Folds it away, under this word on the button that brings it out. */
  folded?: string;
  /** When a folded part is in view from the start. */
  inView?: FormTest;
  /** It shares a line with the part before it, where there is room. */
  beside?: true;
  /** It is left out once the stock is chosen, as at the end of a yard run. */
  ownFormOnly?: true;
}

interface OwnInput {
  Input: ComponentType<FormProps>;
  /** The fields that it fills in. */
  fields?: readonly RecordField[];
}

/** A plain field, whose input follows from its description, or an input of its own. */
export type FormPart = Placing & (PlainInputProps | OwnInput);

function fieldsOf(part: FormPart): readonly RecordField[] {
  return 'Input' in part ? (part.fields ?? []) : [part.field];
}

export function isFilled(part: FormPart, { input, edited }: RecordForm): boolean {
  return fieldsOf(part).some(
    (field) => (Reflect.get(input, field) ?? Reflect.get(edited ?? {}, field)) !== undefined,
  );
}

/** A part that holds a value is always shown, so that nothing is saved unseen. */
export function isShown(part: FormPart, form: RecordForm): boolean {
  if (part.ownFormOnly && form.stockChosen) return false;
  const [field] = fieldsOf(part);
  const allowed = [part.kinds, field && RECORD_FIELDS[field].kinds];
  if (allowed.some((kinds) => kinds?.includes(form.kind) === false)) return false;
  const wanted = part.when?.(form) !== false && (!part.feature || form.uses(part.feature));
  return wanted || isFilled(part, form);
}

export function isFolded(part: FormPart, form: RecordForm): boolean {
  return part.folded !== undefined && !part.inView?.(form);
}
