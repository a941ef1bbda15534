import { signIn } from '@stockbook/device/account/session';
import { checked } from '@stockbook/domain/values/checked';
import { hasCode } from '@stockbook/protocol/api-error';
import * as auth from '@stockbook/protocol/auth';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useSubmit } from '@/ui/form';
import { toast } from '@/ui/toast';
import { useSession } from '../session-context';

/** `reset` takes a code with a new password. */
export type Step = 'email' | 'code' | 'password' | 'reset';

export interface SigningIn {
  control: Control<{ email: string; code: string; password: string; newPassword: string }>;
  step: Step;
  /** Where the code went. */
  sentTo: string;
  busy: boolean;
  goTo: (step: Step) => void;
  submit: () => Promise<void>;
  resend: () => Promise<void>;
  forgot: () => Promise<void>;
}

export function useSignIn(): SigningIn {
  const { session, account } = useSession();
  const form = useForm({
    defaultValues: { email: account?.email ?? '', code: '', password: '', newPassword: '' },
  });
  const [step, setStep] = useState<Step>('email');
  const [sentTo, setSentTo] = useState('');

  async function emailCode(email: string, next: 'code' | 'reset'): Promise<void> {
    const purpose = next === 'reset' ? 'password' : 'signIn';
    const body = checked(auth.sendCode.body, { email, purpose });
    const awaitCode = (): void => {
      form.setValue('code', '');
      setSentTo(body.email);
      setStep(next);
    };
    await session.anonymous.call(auth.sendCode, { body }).catch((error: unknown) => {
      // The codes that used up the allowance are still good, so the way to enter one stays open.
      if (hasCode(error, 'rateLimited')) awaitCode();
      throw error;
    });
    awaitCode();
  }

  const submit = useSubmit(form, (typed) =>
    step === 'email'
      ? emailCode(typed.email, 'code')
      : signIn(session, auth.credentialsOf(step, typed)),
  );
  const resend = useSubmit(form, ({ email }) =>
    emailCode(email, step === 'reset' ? step : 'code').then(() => toast('New code sent')),
  );
  const forgot = useSubmit(form, ({ email }) => emailCode(email, 'reset'));

  function goTo(next: Step): void {
    form.clearErrors();
    setStep(next);
  }
  return {
    control: form.control,
    step,
    sentTo,
    busy: form.formState.isSubmitting,
    goTo,
    submit,
    resend,
    forgot,
  };
}
