import { mdiCheck } from '@mdi/js';
import {
  createCheckout,
  getPlan,
  manageSubscription,
  refreshSubscription,
  unlocksFeatures,
} from '@stockbook/protocol/billing';
import {
  describePlan,
  describeSubscription,
  PAID_FEATURES,
} from '@stockbook/protocol/subscription-words';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { api, queries, useRead } from '../api/client';
import { format } from '../api/locale';
import { useAddress } from '../shell/use-address';
import { EarTag, Hills, Icon } from '../ui/art';
import { Page, Section } from '../ui/page';
import { Banner, Failure } from '../ui/states';
import { profileQuery, useProfile } from './session';

export const DOWNLOADS_ARE_PAID = 'Downloads need a subscription. Viewing and printing are free.';

function PlanBand({ onSale }: { onSale: boolean }): ReactElement {
  const { data: plan } = useRead(getPlan, {}, { enabled: onSale });
  const cost = plan && describePlan(plan, format);
  return (
    <div className="plan">
      <EarTag />
      <div>
        <h2>{plan?.name ?? 'Stock Book'}</h2>
        <p>One plan for all your farms</p>
      </div>
      {cost && (
        <p className="price">
          <strong>{cost.price}</strong> {cost.period}
        </p>
      )}
      <Hills />
    </div>
  );
}

export function SubscriptionPage(): ReactElement {
  const { email, subscription } = useProfile();
  const [{ wanted }] = useAddress();
  // Checkout sends people back here, sometimes ahead of the provider's own message.
  const check = useQuery({
    queryKey: ['subscription'],
    queryFn: async () => {
      const fresh = await api.call(refreshSubscription, {});
      await queries.invalidateQueries(profileQuery);
      return fresh;
    },
  });
  const unlocked = unlocksFeatures(subscription);
  const overdue = subscription.status === 'past_due';
  const open = useMutation({
    mutationFn: () =>
      api.call(unlocked || overdue ? manageSubscription : createCheckout, {
        body: { returnTo: 'website' },
      }),
    onSuccess: ({ url }) => location.assign(url),
  });
  const { status, word, sentence } = describeSubscription(subscription, format);
  return (
    <Page title="Subscription" subtitle={email}>
      <div className="stack narrow">
        {wanted && !unlocked && <Banner status="attention">{DOWNLOADS_ARE_PAID}</Banner>}
        <PlanBand onSale={subscription.billing} />
        <Banner status={status}>
          <strong>{word}.</strong> {sentence}
        </Banner>
        {check.error && <Failure error={check.error} retry={check.refetch} />}
        <Section title={unlocked ? 'Open to you' : 'A subscription adds'}>
          <ul className="ruled">
            {PAID_FEATURES.map(({ title, detail }) => (
              <li key={title}>
                <Icon path={mdiCheck} />
                <p>
                  <strong>{title}</strong>
                  <small>{detail}</small>
                </p>
              </li>
            ))}
          </ul>
        </Section>
        {open.error && <Failure error={open.error} />}
        {subscription.billing && (
          <div className="actions">
            <button
              className={unlocked ? 'button large' : 'button large primary'}
              disabled={open.isPending || open.isSuccess}
              onClick={() => open.mutate()}
            >
              {unlocked ? 'Manage or cancel' : overdue ? 'Update payment' : 'Subscribe'}
            </button>
          </div>
        )}
      </div>
    </Page>
  );
}
