import type { FastifyInstance } from 'fastify';
import type { FarmHooks } from './farms/hooks';
import type { Serve } from './http/serve';
import type { ServerParts } from './parts';

/**
 * Work outside PostgreSQL that deleting needs, such as ending a subscription. Each runs before the rows
 * go, and must be safe to repeat: if one throws, the rows stay and the user tries again.
 */
export interface CleanUps {
  farm: ((farmId: string) => Promise<void>)[];
  account: ((userId: string) => Promise<void>)[];
}

/** What each feature is given to set itself up with. */
export interface FeatureParts extends ServerParts {
  serve: Serve;
  cleanUps: CleanUps;
  farmHooks: FarmHooks;
  /** For start-up and shutdown hooks. API routes go through `serve`. */
  app: FastifyInstance;
}
