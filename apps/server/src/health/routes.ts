import { ApiError } from '@stockbook/protocol/api-error';
import { health, readiness } from '@stockbook/protocol/health';
import { sql } from 'kysely';
import type { FeatureParts } from '../feature';

const OK = { status: 'ok' } as const;

export function serveHealth({ serve, db }: FeatureParts): void {
  serve(health, () => OK);

  serve(readiness, async () => {
    await sql`SELECT 1`.execute(db).catch((cause: unknown) => {
      throw new ApiError('unavailable', 'The database cannot be reached.', { cause });
    });
    return OK;
  });
}
