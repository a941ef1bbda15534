import { deleteAccount } from '@stockbook/device/account/session';
import { checked } from '@stockbook/domain/values/checked';
import * as auth from '@stockbook/protocol/auth';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useDevice } from '@/services/device';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { FormError, useSubmit } from '@/ui/form';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { toast } from '@/ui/toast';
import { CodeField } from './fields';
import { useAccount, useSession } from './session-context';
import { useConfirmation, WhereCodeGoes } from './confirmation';

function WhatGoes(): ReactElement {
  const { status } = useAccount().subscription;
  return (
    <Section
      title="This cannot be undone"
      note="Export any records that you must keep first. Invoices already in Xero stay there. Your other devices keep their copies, and stop backing them up."
    >
      <ListItem
        icon="barn"
        colour="red"
        title="Every farm is deleted"
        detail="All records, photos and backups, on the server and on this device"
      />
      {(status === 'active' || status === 'past_due') && (
        <ListItem
          icon="star-off-outline"
          colour="red"
          title="Your subscription ends now"
          detail="You are not charged again"
        />
      )}
    </Section>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { session } = useSession();
  const { id } = useAccount();
  const device = useDevice();
  const form = useForm({ defaultValues: { code: '' } });
  const { sent, sendButton } = useConfirmation(form, 'deletion');
  const erase = useSubmit(form, async (values) => {
    const { code } = checked(auth.deleteAccount.body, values);
    const title = 'Delete your account and all its farms?';
    if (!(await confirm({ title, action: 'Delete everything', destructive: true }))) return;
    await deleteAccount(session, id, device, code);
    toast('Account deleted');
  });

  return (
    <Screen
      title="Delete account"
      footer={
        <>
          <FormError control={form.control} />
          {sent ? (
            <Button variant="danger" label="Delete my account" onPress={erase} />
          ) : (
            <Button {...sendButton} />
          )}
        </>
      }
    >
      <WhatGoes />
      <Block>
        <WhereCodeGoes sent={sent} />
        {sent && <CodeField control={form.control} name="code" />}
        {sent && <Button {...sendButton} />}
      </Block>
    </Screen>
  );
}
