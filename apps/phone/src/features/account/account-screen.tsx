import { describeSubscription } from '@stockbook/protocol/subscription-words';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { Banner } from '@/ui/banner';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { RemoveAccount } from '../browser/in-browser';
import { useAccount } from './session-context';
import { useSignOut } from './sign-out';

export function AccountScreen(): ReactElement {
  const { email, hasPassword, subscription, expired } = useAccount();
  const standing = describeSubscription(subscription, useFormat());
  const signOut = useSignOut();
  return (
    <Screen title="Account">
      {expired && (
        <Banner
          inset
          status="attention"
          title="Your sign-in has ended"
          message="Nothing more is backed up until you sign in again."
          action={{ label: 'Sign in again', onPress: () => router.push('/sign-in') }}
        />
      )}
      <Section>
        <ListItem icon="email-outline" title="Email" detail={email} />
        <ListItem
          icon="key-outline"
          title={hasPassword ? 'Change password' : 'Set a password'}
          detail={
            hasPassword ? 'An emailed code works too' : 'Sign in without waiting for an email'
          }
          onPress={() => router.push('/account/password')}
        />
        <ListItem
          icon="star-outline"
          title="Subscription"
          detail={standing.word}
          onPress={() => router.push('/subscribe')}
        />
      </Section>
      <Section>
        <ListItem icon="logout" title="Sign out" onPress={() => signOut('here')} />
        <ListItem
          icon="cellphone-remove"
          title="Sign out everywhere"
          detail="For a lost or stolen phone"
          onPress={() => signOut('everywhere')}
        />
        <RemoveAccount />
      </Section>
      <Section>
        <ListItem
          icon="delete-outline"
          colour="red"
          title="Delete account"
          onPress={() => router.push('/account/delete')}
        />
      </Section>
    </Screen>
  );
}
