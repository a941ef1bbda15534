import type { IncomingHttpHeaders } from 'node:http';
import type { Plan, Subscription } from '@stockbook/protocol/billing';

export type Standing = Omit<Subscription, 'billing'>;

/** What the server needs of a payment service. */
export interface BillingProvider {
  plan(): Promise<Plan>;
  /** Gives the provider's id for this user: their old one, if a database put back forgot it. */
  createCustomer(user: { id: string; email: string }): Promise<string>;
  /** Gives the address of a page that takes payment. */
  createCheckout(customerId: string, returnUrl: string): Promise<string>;
  /** Gives the address of a page that changes the card or cancels. */
  createPortal(customerId: string, returnUrl: string): Promise<string>;
  /**
   * Verifies an event and names the customer whose subscription changed, if any. Events repeat and
   * come in any order, so one is only ever a prompt to ask for the `standing`.
   */
  changedCustomer(body: Buffer, headers: IncomingHttpHeaders): string | undefined;
  standing(customerId: string): Promise<Standing>;
  /** Cancels the customer's subscriptions at once. Repeating it does no harm. */
  removeCustomer(customerId: string): Promise<void>;
}
