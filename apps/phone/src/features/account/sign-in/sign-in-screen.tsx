import { LIMITS } from '@stockbook/protocol/limits';
import { type ReactElement, useEffect, useState } from 'react';
import { goBack } from '@/services/navigation';
import { useOnline } from '@/services/online';
import { Banner } from '@/ui/banner';
import { Button, ButtonRow } from '@/ui/button';
import { FormError, FormText } from '@/ui/form';
import { Text } from '@/ui/text';
import { CodeField, NewPasswordField, PasswordField } from '../fields';
import { useSession } from '../session-context';
import { CoverPage } from './cover-page';
import { type SigningIn, useSignIn } from './use-sign-in';

function EmailStep({ control, step, goTo, submit, forgot, busy }: SigningIn): ReactElement {
  const { account } = useSession();
  const byPassword = step === 'password';
  return (
    <>
      <FormText
        control={control}
        name="email"
        label="Email"
        hint={byPassword || account ? undefined : 'New here? This starts your free account too.'}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={byPassword ? 'next' : 'send'}
        onSubmitEditing={() => void submit()}
      />
      {byPassword && (
        <PasswordField
          control={control}
          name="password"
          autoComplete="current-password"
          onSubmitEditing={() => void submit()}
        />
      )}
      <FormError control={control} />
      <Button label={byPassword ? 'Sign in' : 'Email me a code'} busy={busy} onPress={submit} />
      {byPassword && (
        <Button variant="quiet" label="Forgot it? Set a new password" onPress={forgot} />
      )}
      <Button
        variant="quiet"
        label={byPassword ? 'Use an emailed code' : 'Use a password'}
        onPress={() => goTo(byPassword ? 'email' : 'password')}
      />
    </>
  );
}

function CodeStep({ control, step, sentTo, goTo, submit, resend, busy }: SigningIn): ReactElement {
  const resets = step === 'reset';
  return (
    <>
      <Text>
        Enter the code that we emailed to <Text variant="label">{sentTo}</Text>.
      </Text>
      <CodeField control={control} name="code" onComplete={resets ? undefined : submit} />
      {resets && (
        <NewPasswordField
          control={control}
          name="newPassword"
          hint={`${LIMITS.leastPasswordLength} or more characters. It signs out your other phones and browsers.`}
          onSubmitEditing={() => void submit()}
        />
      )}
      <FormError control={control} />
      <Button label={resets ? 'Save and sign in' : 'Sign in'} busy={busy} onPress={submit} />
      <ButtonRow>
        <Button variant="quiet" label="Send a new code" onPress={resend} />
        <Button
          variant="quiet"
          label="Change email"
          onPress={() => goTo(resets ? 'password' : 'email')}
        />
      </ButtonRow>
    </>
  );
}

/** After an expiry this screen lies over the app, and a new sign-in lifts it off again. */
function useCloseOnceRenewed(): void {
  const { account } = useSession();
  const [openedFor] = useState(account?.id);
  const renewed = account !== undefined && account.id === openedFor && !account.expired;
  useEffect(() => {
    if (renewed) goBack();
  }, [renewed]);
}

export function SignInScreen(): ReactElement {
  const expired = useSession().account?.expired;
  const online = useOnline();
  const signingIn = useSignIn();
  useCloseOnceRenewed();
  return (
    <CoverPage>
      {expired ? (
        <Banner
          status="attention"
          title="Your sign-in has ended"
          message="Your records are safe on this device. Sign in again to back them up."
          action={{ label: 'Continue offline', onPress: goBack }}
        />
      ) : (
        !online && (
          <Banner status="attention" icon="wifi-off" message="Connect to sign in the first time" />
        )
      )}
      {signingIn.step === 'code' || signingIn.step === 'reset' ? (
        <CodeStep {...signingIn} />
      ) : (
        <EmailStep {...signingIn} />
      )}
    </CoverPage>
  );
}
