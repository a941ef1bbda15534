import { checked } from '@stockbook/domain/values/checked';
import { Refusal } from '@stockbook/domain/values/refusal';
import { ApiError, hasCode } from '@stockbook/protocol/api-error';
import { type Credentials, credentialsOf, sendCode } from '@stockbook/protocol/auth';
import { useMutation } from '@tanstack/react-query';
import { type ComponentProps, useState } from 'react';
import { api } from '../api/client';
import { startSession } from './session';

/** `reset` takes a code with a new password. */
type CodeStep = 'code' | 'reset';
type Step = 'email' | 'password' | CodeStep;

export type FieldProps = ComponentProps<'input'> & { problem?: string };

export interface SigningIn {
  step: Step;
  email: string;
  resent: boolean;
  busy: boolean;
  /** What went wrong, unless a field shows it. */
  failure: Error | null;
  field: (name: keyof Credentials) => FieldProps;
  goTo: (step: Step) => void;
  emailCode: (next: CodeStep) => void;
  submit: () => void;
}

export function useSignIn(): SigningIn {
  const [step, setStep] = useState<Step>('email');
  const [typed, setTyped] = useState({ email: '', code: '', password: '', newPassword: '' });
  const [resent, setResent] = useState(false);
  const { mutate, error, isPending, reset } = useMutation({
    mutationFn: (work: () => Promise<unknown>) => work(),
  });

  async function sendFor(next: CodeStep): Promise<void> {
    const purpose = next === 'reset' ? 'password' : 'signIn';
    const body = checked(sendCode.body, { email: typed.email, purpose });
    await api.call(sendCode, { body }).catch((refusal: unknown) => {
      // The codes that used up the allowance are still good.
      if (hasCode(refusal, 'rateLimited')) setStep(next);
      throw refusal;
    });
    setTyped({ ...typed, code: '' });
    setResent(step === next);
    setStep(next);
  }

  const problems = error instanceof Refusal || error instanceof ApiError ? error.problems : [];
  return {
    step,
    email: typed.email,
    resent,
    busy: isPending,
    failure: problems.some(({ field }) => field in typed) ? null : error,
    field: (name) => ({
      name,
      value: typed[name],
      problem: problems.find((problem) => problem.field === name)?.message,
      onChange: ({ target }) => setTyped((before) => ({ ...before, [name]: target.value })),
    }),
    goTo(next) {
      reset();
      setStep(next);
    },
    emailCode: (next) => mutate(() => sendFor(next)),
    submit: () =>
      mutate(() => (step === 'email' ? sendFor('code') : startSession(credentialsOf(step, typed)))),
  };
}
