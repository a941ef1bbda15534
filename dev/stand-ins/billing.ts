import { createHmac, randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { ApiError } from '@stockbook/protocol/api-error';
import { billingWebhook, type Plan } from '@stockbook/protocol/billing';
import type { BillingProvider, Standing } from '@stockbook/server/services/billing';

const YEAR_MS = 365 * 86_400_000;
const SIGNATURE_HEADER = 'x-stand-in-signature';

/** A payment service that takes no money. It tells the server of each change by a signed event. */
export class StandInBilling implements BillingProvider {
  /** The hosted pages that have been handed out, by their id. */
  readonly pages = new Map<string, { customerId: string; returnUrl: string }>();
  readonly standings = new Map<string, Standing>();
  readonly #signingKey = randomUUID();
  readonly #serverUrl: string;

  constructor(serverUrl: string) {
    this.#serverUrl = serverUrl;
  }

  plan(): Promise<Plan> {
    return Promise.resolve({
      name: 'Stock Book Plus',
      amountMinor: 14_900,
      decimals: 2,
      currency: 'NZD',
      interval: 'year',
      intervalCount: 1,
    });
  }

  createCustomer(user: { id: string }): Promise<string> {
    return Promise.resolve(`customer-${user.id}`);
  }

  createCheckout(customerId: string, returnUrl: string): Promise<string> {
    const pageId = randomUUID();
    this.pages.set(pageId, { customerId, returnUrl });
    return Promise.resolve(`${this.#serverUrl}/dev/billing/${pageId}`);
  }

  createPortal(customerId: string, returnUrl: string): Promise<string> {
    return this.createCheckout(customerId, returnUrl);
  }

  changedCustomer(body: Buffer, headers: IncomingHttpHeaders): string {
    if (headers[SIGNATURE_HEADER] !== this.#sign(body.toString())) {
      throw new ApiError('invalid', 'The signature does not match.');
    }
    return (JSON.parse(body.toString()) as { customerId: string }).customerId;
  }

  standing(customerId: string): Promise<Standing> {
    return Promise.resolve(this.standings.get(customerId) ?? { status: 'none' });
  }

  removeCustomer(customerId: string): Promise<void> {
    this.standings.delete(customerId);
    return Promise.resolve();
  }

  async change(customerId: string, status: Standing['status']): Promise<void> {
    const known = this.standings.has(customerId) ? 'updated' : 'created';
    const body = JSON.stringify({ type: status === 'canceled' ? 'deleted' : known, customerId });
    this.standings.set(customerId, { status, currentPeriodEnd: Date.now() + YEAR_MS });
    const response = await fetch(this.#serverUrl + billingWebhook.path, {
      method: 'POST',
      headers: { [SIGNATURE_HEADER]: this.#sign(body) },
      body,
    });
    if (!response.ok) throw new Error(`The server answered an event with ${response.status}.`);
  }

  #sign(body: string): string {
    return createHmac('sha256', this.#signingKey).update(body).digest('hex');
  }
}
