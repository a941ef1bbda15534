import { setPassword } from '@stockbook/device/account/session';
import { checked } from '@stockbook/domain/values/checked';
import * as auth from '@stockbook/protocol/auth';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { goBack } from '@/services/navigation';
import { Button } from '@/ui/button';
import { FormError, useSubmit } from '@/ui/form';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { CodeField, NewPasswordField } from './fields';
import { useAccount, useSession } from './session-context';
import { useConfirmation, WhereCodeGoes } from './confirmation';

export function PasswordScreen(): ReactElement {
  const { session } = useSession();
  const { id, hasPassword } = useAccount();
  const form = useForm({ defaultValues: { code: '', password: '' } });
  const { sent, sendButton } = useConfirmation(form, 'password');
  const save = useSubmit(form, async (values) => {
    await setPassword(session, id, checked(auth.setPassword.body, values));
    toast('Password saved');
    goBack();
  });

  return (
    <Screen
      padded
      title={hasPassword ? 'Change password' : 'Set a password'}
      footer={
        <>
          <FormError control={form.control} />
          {sent ? <Button label="Save password" onPress={save} /> : <Button {...sendButton} />}
        </>
      }
    >
      <WhereCodeGoes sent={sent} />
      {sent && (
        <>
          <CodeField
            control={form.control}
            name="code"
            onComplete={() => form.setFocus('password')}
          />
          <NewPasswordField
            control={form.control}
            name="password"
            onSubmitEditing={() => void save()}
          />
        </>
      )}
      {hasPassword && (
        <Text colour="muted">Your other phones and browsers will need to sign in again.</Text>
      )}
      {sent && <Button {...sendButton} />}
    </Screen>
  );
}
