import { checked } from '@stockbook/domain/values/checked';
import { Refusal } from '@stockbook/domain/values/refusal';
import { ApiError, hasCode } from '@stockbook/protocol/api-error';
import { sendCode, signInToWebsite } from '@stockbook/protocol/auth';
import { useMutation } from '@tanstack/react-query';
import { type ComponentProps, type ReactElement, useId, useState } from 'react';
import { api } from '../api/client';
import { EarTag, Pasture } from '../ui/art';
import { Failure } from '../ui/states';
import { startSession } from './session';

type Step = 'email' | 'code' | 'password';
type FieldProps = ComponentProps<'input'> & { problem?: string };

function Field({ label, problem, ...input }: FieldProps & { label: string }): ReactElement {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <input
        id={id}
        aria-invalid={Boolean(problem)}
        aria-describedby={problem && `${id}-problem`}
        {...input}
      />
      {problem && (
        <p id={`${id}-problem`} role="alert" className="problem">
          {problem}
        </p>
      )}
    </div>
  );
}

function SignInForm(): ReactElement {
  const [step, setStep] = useState<Step>('email');
  const [typed, setTyped] = useState({ email: '', code: '', password: '' });
  const [resent, setResent] = useState(false);
  const { email } = typed;

  async function emailCode(): Promise<void> {
    await api
      .call(sendCode, { body: checked(sendCode.body, { email }) })
      .catch((error: unknown) => {
        // The codes that used up the allowance are still good.
        if (hasCode(error, 'rateLimited')) setStep('code');
        throw error;
      });
    setTyped({ ...typed, code: '' });
    setResent(step === 'code');
    setStep('code');
  }
  const { mutate, error, isPending, reset } = useMutation({
    mutationFn: (sent: Step) =>
      sent === 'email'
        ? emailCode()
        : startSession(checked(signInToWebsite.body, { email, [sent]: typed[sent] })),
  });

  const problems = error instanceof Refusal || error instanceof ApiError ? error.problems : [];
  const field = (name: Step): FieldProps => ({
    name,
    value: typed[name],
    problem: problems.find((problem) => problem.field === name)?.message,
    onChange: ({ target }) => setTyped((before) => ({ ...before, [name]: target.value })),
  });
  const wayTo = (next: Step, label: string): ReactElement => (
    <button
      type="button"
      className="button quiet"
      onClick={() => {
        reset();
        setStep(next);
      }}
    >
      {label}
    </button>
  );

  return (
    <form
      noValidate
      className="stack"
      onSubmit={(event) => {
        event.preventDefault();
        mutate(step);
      }}
    >
      <h1>{step === 'code' ? 'Check your email' : 'Sign in'}</h1>
      {step === 'code' ? (
        <>
          <p role="status">
            Enter the {resent && 'new '}code that we emailed to <strong>{email}</strong>.
          </p>
          <Field
            key="code"
            label="Code"
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
            {...field('code')}
          />
        </>
      ) : (
        <>
          <p>Use the same email as in the Stock Book app.</p>
          <Field
            key="email"
            label="Email"
            autoFocus
            type="email"
            autoComplete="username"
            {...field('email')}
          />
        </>
      )}
      {step === 'password' && (
        <Field
          label="Password"
          autoFocus={email !== ''}
          type="password"
          autoComplete="current-password"
          {...field('password')}
        />
      )}
      {error && !field('email').problem && !field(step).problem && <Failure error={error} />}
      <button className="button primary" disabled={isPending}>
        {step === 'email' ? 'Email me a code' : 'Sign in'}
      </button>
      <div className="actions">
        {step === 'email' && wayTo('password', 'Use a password')}
        {step === 'password' && wayTo('email', 'Forgot it? Use an emailed code')}
        {step === 'code' && (
          <>
            <button
              type="button"
              className="button quiet"
              disabled={isPending}
              onClick={() => mutate('email')}
            >
              Send a new code
            </button>
            {wayTo('email', 'Change email')}
          </>
        )}
      </div>
    </form>
  );
}

export function SignInPage(): ReactElement {
  return (
    <div className="sign-in">
      <title>Sign in · Stock Book</title>
      <header>
        <div className="emblem">
          <EarTag />
          <strong>Stock Book</strong>
          <p>Your stock, records and reports, at the desk.</p>
        </div>
        <Pasture />
      </header>
      <main>
        <SignInForm />
      </main>
    </div>
  );
}
