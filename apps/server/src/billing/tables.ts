import type { Subscription } from '@stockbook/protocol/billing';
import { type Generated, type Migration, sql } from 'kysely';

export interface BillingTables {
  subscriptions: {
    user_id: string;
    /** The billing provider's name for this user. */
    customer_id: string | null;
    status: Generated<Subscription['status']>;
    current_period_end: Date | null;
    ends_at_period_end: Generated<boolean>;
  };
}

export const billingMigration: Migration = {
  async up(db) {
    await sql`
      CREATE TABLE subscriptions (
        user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        customer_id text UNIQUE,
        status text NOT NULL DEFAULT 'none'
          CHECK (status IN ('none', 'active', 'past_due', 'canceled')),
        current_period_end timestamptz,
        ends_at_period_end boolean NOT NULL DEFAULT false
      );
    `.execute(db);
  },
};
