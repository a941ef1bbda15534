import type { Subscription } from '@stockbook/protocol/billing';
import type { Generated } from 'kysely';

declare module '../db/tables' {
  interface Tables {
    subscriptions: {
      user_id: string;
      /** The billing provider's name for this user. */
      customer_id: string | null;
      status: Generated<Subscription['status']>;
      current_period_end: Date | null;
      ends_at_period_end: Generated<boolean>;
    };
  }
}
