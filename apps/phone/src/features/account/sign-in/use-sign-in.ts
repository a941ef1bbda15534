import { signIn } from '@stockbook/device/account/session';
import { checked } from '@stockbook/domain/values/checked';
import { hasCode } from '@stockbook/protocol/api-error';
import * as auth from '@stockbook/protocol/auth';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useSubmit } from '@/ui/form';
import { toast } from '@/ui/toast';
import { useSession } from '../session-context';

export type Step = 'email' | 'code' | 'password';

export interface SigningIn {
  control: Control<{ email: string; code: string; password: string }>;
  step: Step;
  /** Where the code went. */
  sentTo: string;
  busy: boolean;
  goTo: (step: Step) => void;
  submit: () => Promise<void>;
  resend: () => Promise<void>;
}

export function useSignIn(): SigningIn {
  const { session, account } = useSession();
  const form = useForm({ defaultValues: { email: account?.email ?? '', code: '', password: '' } });
  const [step, setStep] = useState<Step>('email');
  const [sentTo, setSentTo] = useState('');

  async function emailCode(email: string): Promise<void> {
    const body = checked(auth.sendCode.body, { email });
    await session.anonymous.call(auth.sendCode, { body }).catch((error: unknown) => {
      // The codes that used up the allowance are still good, so the way to enter one stays open.
      if (hasCode(error, 'rateLimited')) awaitCode(body.email);
      throw error;
    });
    awaitCode(body.email);
  }

  function awaitCode(email: string): void {
    form.setValue('code', '');
    setSentTo(email);
    setStep('code');
  }

  const submit = useSubmit(form, ({ email, ...proofs }) =>
    step === 'email'
      ? emailCode(email)
      : signIn(session, checked(auth.signIn.body, { email, [step]: proofs[step] })),
  );
  const resend = useSubmit(form, ({ email }) =>
    emailCode(email).then(() => toast('New code sent')),
  );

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
  };
}
