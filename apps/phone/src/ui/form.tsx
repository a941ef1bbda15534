import type { Problem } from '@stockbook/domain/values/refusal';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useRef } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
  useController,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { announceUnsavedChanges } from '@/platform/unsaved-changes';
import { Banner } from './banner';
import { Button } from './button';
import { Chips } from './chips';
import { confirm } from './confirm';
import { DateField, type DateFieldProps } from './date-field';
import { problemsOf } from './error-message';
import type { FieldProps } from './field';
import { NumberField, type NumberFieldProps } from './number-field';
import { Picker, type PickerProps } from './picker';
import { type ChoiceProps, Segmented } from './segmented';
import { TextField, type TextFieldProps } from './text-field';
import { TimeField } from './time-field';
import { Toggle, type ToggleProps } from './toggle';

export interface Binding<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

type Supplied = 'value' | 'onChange' | 'error';

/** The fields of each form that are on screen, and so can show a problem of their own. */
const shownFields = new WeakMap<object, Set<string>>();

/** The props that tie any control to one field of a form. */
export function useField<Value, Values extends FieldValues>({
  control,
  name,
}: Binding<Values>): Pick<FieldProps<Value>, Supplied> & { ref: RefCallBack } {
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    const shown = shownFields.get(control) ?? new Set();
    shownFields.set(control, shown.add(name));
    return () => void shown.delete(name);
  }, [control, name]);
  return {
    value: field.value,
    onChange: field.onChange,
    ref: field.ref,
    error: fieldState.error?.message,
  };
}

function bound<Props extends object>(Input: (props: Props) => ReactElement) {
  return function Bound<Values extends FieldValues>({
    control,
    name,
    ...props
  }: Binding<Values> & Omit<Props, Supplied>): ReactElement {
    return <Input {...(props as Props)} {...useField({ control, name })} />;
  };
}

export const FormText = bound<TextFieldProps>(TextField);
export const FormNumber = bound<NumberFieldProps>(NumberField);
export const FormDate = bound<DateFieldProps>(DateField);
export const FormTime = bound<FieldProps<string>>(TimeField);
export const FormPicker = bound<PickerProps>(Picker);
export const FormSegmented = bound<ChoiceProps>(Segmented);
export const FormChips = bound<ChoiceProps>(Chips);
export const FormToggle = bound<ToggleProps>(Toggle);

/**
 * Gives the form's save action. A Refusal's problems go beside their fields, and any other failure
 * to FormError. `fieldFor` names the form's field for a problem's, where the two differ.
 */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => unknown,
  fieldFor: (problemField: string, problem: Problem) => string | undefined = () => undefined,
): () => Promise<void> {
  const saving = useRef<Promise<void>>(undefined);
  const showFailure = (error: unknown): void => {
    const unplaced: string[] = [];
    const placed = new Set<string>();
    for (const problem of problemsOf(error)) {
      const { field, message } = problem;
      const name = fieldFor(field, problem) ?? field;
      if (!shownFields.get(form.control)?.has(name)) unplaced.push(message);
      else if (!placed.has(name)) {
        form.setError(name as FieldPath<Values>, { message }, { shouldFocus: placed.size === 0 });
        placed.add(name);
      }
    }
    if (unplaced.length > 0) form.setError('root', { message: unplaced.join(' ') });
  };
  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      showFailure(error);
    }
  });
  return () => {
    if (!saving.current) form.clearErrors();
    return (saving.current ??= submit().finally(() => (saving.current = undefined)));
  };
}

/** What stopped the save, when no field is to blame. It goes in the footer, above Save. */
export function FormError<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner status="error" message={message} /> : null;
}

/** A form's footer: its FormError, and its main button. */
export function SaveButton<Values extends FieldValues>({
  control,
  label = 'Save',
  onPress,
}: {
  control: Control<Values>;
  label?: string;
  onPress: () => Promise<void>;
}): ReactElement {
  return (
    <>
      <FormError control={control} />
      <Button label={label} onPress={onPress} />
    </>
  );
}

/** Asks before the screen is left with changes that are not saved. */
export function useLeaveGuard<Values extends FieldValues>(
  control: Control<Values>,
  changedElsewhere = false,
): void {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const unsaved = (isDirty || changedElsewhere) && !isSubmitting && !isSubmitSuccessful;
  useEffect(() => (unsaved ? announceUnsavedChanges() : undefined), [unsaved]);
  usePreventRemove(unsaved, ({ data }) => {
    const question = {
      title: 'Discard your changes?',
      action: 'Discard',
      cancel: 'Keep editing',
      destructive: true,
    };
    void confirm(question).then((discard) => {
      if (discard) navigation.dispatch(data.action);
    });
  });
}
