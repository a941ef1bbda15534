import { ApiError } from '@stockbook/protocol/api-error';
import { health, readiness } from '@stockbook/protocol/health';
import { requireFormat } from '../db/format';
import type { FeatureParts } from '../feature';

const OK = { status: 'ok' } as const;

export function serveHealth({ serve, db }: FeatureParts): void {
  serve(health, () => OK);

  serve(readiness, async () => {
    await requireFormat(db).catch((cause: unknown) => {
      throw new ApiError('unavailable', 'The database cannot be used.', { cause });
    });
    return OK;
  });
}
