import { ApiError } from '@stockbook/protocol/api-error';
import * as routes from '@stockbook/protocol/billing';
import { spend } from '../access/rate-limit';
import type { FeatureParts } from '../feature';
import { noticePage } from '../http/notice-page';
import { readSubscription } from '../access/subscription';
import type { BillingProvider } from '../services/billing';
import {
  findCustomer,
  findOrCreateCustomer,
  providerFailed,
  updateStanding,
} from './subscriptions';

const RETURN_PATHS = { app: routes.checkoutReturnPage.path, website: '/app/subscription' };

export function serveBilling(parts: FeatureParts): void {
  const { serve, db, billing, cleanUps } = parts;
  serveHostedPages(parts);

  serve(routes.getPlan, () => providerOf(parts).plan().catch(providerFailed));

  serve(routes.refreshSubscription, ({ userId }) => freshSubscription(parts, userId));

  serve(routes.billingWebhook, async ({ body, request }) => {
    const provider = providerOf(parts);
    const customerId = provider.changedCustomer(body, request.headers);
    if (customerId) await updateStanding(db, provider, customerId);
  });

  cleanUps.account.push(async (userId) => {
    const customerId = await findCustomer(db, userId);
    if (customerId && billing !== 'none') {
      await billing.removeCustomer(customerId).catch(providerFailed);
    }
  });
}

function serveHostedPages(parts: FeatureParts): void {
  const { serve, db, publicUrl } = parts;

  serve(routes.createCheckout, async ({ userId, body }) => {
    const provider = providerOf(parts);
    const customerId = await findOrCreateCustomer(db, provider, userId);
    const { status } = await freshSubscription(parts, userId);
    if (status === 'active' || status === 'past_due') {
      throw new ApiError('conflict', 'You already have a subscription. Manage that one instead.');
    }
    const returnUrl = publicUrl + RETURN_PATHS[body.returnTo];
    return { url: await provider.createCheckout(customerId, returnUrl).catch(providerFailed) };
  });

  serve(routes.manageSubscription, async ({ userId, body }) => {
    const provider = providerOf(parts);
    await spend(parts, 'billingCallsPerUser', userId);
    const customerId = await findCustomer(db, userId);
    if (!customerId) throw new ApiError('conflict', 'There is no subscription to manage yet.');
    const returnUrl = publicUrl + RETURN_PATHS[body.returnTo];
    return { url: await provider.createPortal(customerId, returnUrl).catch(providerFailed) };
  });

  serve(routes.checkoutReturnPage, ({ reply }) =>
    noticePage(reply, {
      title: 'Back to the app',
      text: 'You can close this page. Stock Book shows where your subscription stands.',
    }),
  );
}

function providerOf({ billing }: FeatureParts): BillingProvider {
  if (billing !== 'none') return billing;
  throw new ApiError('notConfigured', 'This server has no billing. Every feature is included.');
}

async function freshSubscription(
  parts: FeatureParts,
  userId: string,
): Promise<routes.Subscription> {
  await spend(parts, 'billingCallsPerUser', userId);
  const { db, billing } = parts;
  const customerId = await findCustomer(db, userId);
  if (customerId && billing !== 'none') await updateStanding(db, billing, customerId);
  return readSubscription(parts, userId);
}
