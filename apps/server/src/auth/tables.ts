import type { Generated } from 'kysely';

declare module '../db/tables' {
  interface Tables {
    users: {
      id: Generated<string>;
      email: string;
      password_hash: string | null;
      created_at: Date;
    };
    sessions: {
      id: Generated<string>;
      user_id: string;
      /** The website's session that signed the app in. */
      started_from: string | null;
      /** The number of the newest refresh token that has been used. */
      generation: Generated<number>;
      expires_at: Date;
    };
    sign_in_codes: {
      email: string;
      code_hash: string;
      attempts: Generated<number>;
      expires_at: Date;
    };
    rate_limits: { key: string; uses: number; expires_at: Date };
  }
}
