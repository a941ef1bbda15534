import type { FeatureParts } from '../feature';

const SWEEP_EVERY_MS = 15 * 60_000;

export async function sweepExpired({
  db,
  clock,
}: Pick<FeatureParts, 'db' | 'clock'>): Promise<void> {
  for (const table of ['sessions', 'sign_in_codes', 'rate_limits'] as const) {
    await db.deleteFrom(table).where('expires_at', '<', new Date(clock())).execute();
  }
}

export function scheduleSweeps(parts: FeatureParts): void {
  const timer = setInterval(() => {
    sweepExpired(parts).catch((error: unknown) => {
      parts.log.warn({ error }, 'Expired sessions were not swept');
    });
  }, SWEEP_EVERY_MS).unref();
  parts.app.addHook('onClose', (_app, done) => {
    clearInterval(timer);
    done();
  });
}
