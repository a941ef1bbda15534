import { type Confirmation, sendConfirmationCode } from '@stockbook/protocol/auth';
import { type ReactElement, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { ButtonProps } from '@/ui/button';
import { useSubmit } from '@/ui/form';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useAccount, useApi } from './session-context';

/** The first step of a change that needs the email proved again: the button that sends the code. */
export function useConfirmation<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  purpose: Confirmation,
): { sent: boolean; sendButton: ButtonProps } {
  const api = useApi();
  const [sent, setSent] = useState(false);
  const onPress = useSubmit(form, async () => {
    await api.call(sendConfirmationCode, { body: { purpose } });
    if (sent) toast('New code sent');
    setSent(true);
  });
  const sendButton: ButtonProps = sent
    ? { label: 'Send a new code', variant: 'quiet', onPress }
    : { label: 'Email me a code', onPress };
  return { sent, sendButton };
}

export function WhereCodeGoes({ sent }: { sent: boolean }): ReactElement {
  return (
    <Text>
      {sent ? 'We emailed a code to ' : 'To be sure that it is you, we first email a code to '}
      <Text variant="label">{useAccount().email}</Text>.
    </Text>
  );
}
