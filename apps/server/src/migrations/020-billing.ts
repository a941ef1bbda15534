export default `
      CREATE TABLE subscriptions (
        user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        customer_id text UNIQUE,
        status text NOT NULL DEFAULT 'none'
          CHECK (status IN ('none', 'active', 'past_due', 'canceled')),
        current_period_end timestamptz,
        ends_at_period_end boolean NOT NULL DEFAULT false
      );
    `;
