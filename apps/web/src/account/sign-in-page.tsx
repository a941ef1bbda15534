import { LIMITS } from '@stockbook/protocol/limits';
import { type ReactElement, useId } from 'react';
import { EarTag, Pasture } from '../ui/art';
import { Failure } from '../ui/states';
import { AppOffer } from './app-offer';
import { type FieldProps, type SigningIn, useSignIn } from './use-sign-in';

const ACTIONS = {
  email: 'Email me a code',
  password: 'Sign in',
  code: 'Sign in',
  reset: 'Save and sign in',
};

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

function EmailFields({ step, email, field }: SigningIn): ReactElement {
  return (
    <>
      <h1>Sign in</h1>
      <p>Use the same email as in the Stock Book app.</p>
      <Field label="Email" autoFocus type="email" autoComplete="username" {...field('email')} />
      {step === 'password' && (
        <Field
          label="Password"
          autoFocus={email !== ''}
          type="password"
          autoComplete="current-password"
          {...field('password')}
        />
      )}
    </>
  );
}

function CodeFields({ step, email, resent, field }: SigningIn): ReactElement {
  return (
    <>
      <h1>Check your email</h1>
      <p role="status">
        Enter the {resent && 'new '}code that we emailed to <strong>{email}</strong>.
      </p>
      <Field
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        {...field('code')}
      />
      {step === 'reset' && (
        <>
          <Field
            label="New password"
            type="password"
            autoComplete="new-password"
            {...field('newPassword')}
          />
          <p className="muted">
            Use {LIMITS.leastPasswordLength} or more characters. Your phones and other browsers will
            need to sign in again.
          </p>
        </>
      )}
    </>
  );
}

function OtherWays({ step, busy, goTo, emailCode }: SigningIn): ReactElement {
  const way = (label: string, onClick: () => void): ReactElement => (
    <button type="button" className="button quiet" disabled={busy} onClick={onClick}>
      {label}
    </button>
  );
  const awaitsCode = step === 'code' || step === 'reset';
  return (
    <div className="actions">
      {step === 'email' && way('Use a password', () => goTo('password'))}
      {step === 'password' && way('Forgot it? Set a new password', () => emailCode('reset'))}
      {step === 'password' && way('Use an emailed code', () => goTo('email'))}
      {awaitsCode && way('Send a new code', () => emailCode(step))}
      {awaitsCode && way('Change email', () => goTo(step === 'reset' ? 'password' : 'email'))}
    </div>
  );
}

function SignInForm(): ReactElement {
  const signingIn = useSignIn();
  const { step, busy, failure, submit } = signingIn;
  return (
    <form
      noValidate
      className="stack"
      onSubmit={(event) => {
        event.preventDefault();
        submit();
      }}
    >
      {step === 'code' || step === 'reset' ? (
        <CodeFields {...signingIn} />
      ) : (
        <EmailFields {...signingIn} />
      )}
      {failure && <Failure error={failure} />}
      <button className="button primary" disabled={busy}>
        {ACTIONS[step]}
      </button>
      <OtherWays {...signingIn} />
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
        <AppOffer />
      </main>
    </div>
  );
}
