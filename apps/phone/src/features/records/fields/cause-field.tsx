import type { ReactElement } from 'react';
import { Suggestions } from '@/ui/suggestions';
import { useLatest } from '../form/use-latest';
import type { FormProps } from '../form/use-record-form';
import { PlainInput } from './plain-input';

const USUAL_CAUSES = ['Birthing', 'Weather', 'Illness', 'Injury', 'Predator', 'Unknown'];

/** The farm's own causes are offered first, so that one cause is not spelt three ways. */
export function CauseField({ form }: FormProps): ReactElement {
  const own = useLatest('death')?.flatMap(({ cause }) => cause ?? []);
  return (
    <Suggestions
      offered={own && [...own, ...USUAL_CAUSES]}
      chosen={form.values.cause}
      onChoose={(cause) => form.set({ cause })}
    >
      <PlainInput form={form} field="cause" placeholder="Optional" />
    </Suggestions>
  );
}
