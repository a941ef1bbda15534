import { ApiError } from '@stockbook/protocol/api-error';
import type { Standing } from '@stockbook/server/services/billing';
import { noticePage } from '@stockbook/server/http/notice-page';
import type { FastifyInstance } from 'fastify';
import type { StandInBilling } from './billing';

interface PageRequest {
  Params: { pageId: string };
  Querystring: { status?: Standing['status'] };
}

const CHOICES: Record<Standing['status'], [label: string, status: Standing['status']][]> = {
  none: [['Pay and subscribe', 'active']],
  canceled: [['Pay and subscribe', 'active']],
  past_due: [
    ['Pay now', 'active'],
    ['Cancel subscription', 'canceled'],
  ],
  active: [
    ['Cancel subscription', 'canceled'],
    ['Miss a payment', 'past_due'],
  ],
};

/** The stand-in's checkout page, which is also its page for managing a subscription. */
export function serveBillingPages(app: FastifyInstance, billing: StandInBilling): void {
  function pageOf(pageId: string): { customerId: string; returnUrl: string } {
    const page = billing.pages.get(pageId);
    if (!page) throw new ApiError('notFound', 'This checkout page has expired.');
    return page;
  }

  app.get<PageRequest>('/dev/billing/:pageId', async ({ params }, reply) => {
    const { status } = await billing.standing(pageOf(params.pageId).customerId);
    const buttons = CHOICES[status].map(
      ([label, next]) => `<button formaction="?status=${next}">${label}</button>`,
    );
    return noticePage(reply, {
      title: 'Practice checkout',
      text: 'This page stands in for the payment service. No money is taken.',
      actionsHtml: `<form method="post" enctype="text/plain">${buttons.join('')}<button>Go back</button></form>`,
    });
  });

  app.post<PageRequest>('/dev/billing/:pageId', async ({ params, query }, reply) => {
    const { customerId, returnUrl } = pageOf(params.pageId);
    if (query.status) await billing.change(customerId, query.status);
    return reply.redirect(returnUrl, 303);
  });
}
