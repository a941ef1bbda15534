import { createOrganisation, type Organisation } from './organisation';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

export const CLIENT = { clientId: 'stock-book-dev', clientSecret: 'stand-in-secret' };

/** What is sent back for one call. */
export interface Answer {
  status: number;
  body?: unknown;
  headers?: Record<string, string | number>;
}

export interface Call {
  method: string;
  url: string;
  tenantId?: string;
  idempotencyKey?: string;
  /** Absent when the reply was dropped. */
  status?: number;
  atMs: number;
}

/**
 * `instead` answers without doing the work. `after` does the work and then gives that answer, which
 * is also what its idempotency key replays. `drop` does the work and cuts the connection.
 */
export type Fault = { instead: Answer } | { after: Answer } | 'drop';

export interface Grant {
  scopes: string[];
  authEventId: string;
  expiresAtMs: number;
}

export interface Connection {
  id: string;
  authEventId: string;
  organisation: Organisation;
}

/** All that the stand-in knows, for its one Xero user. Tests read it and change it. */
export interface World {
  now: () => number;
  organisations: [Organisation, Organisation, ...Organisation[]];
  connections: Connection[];
  accessTokens: Map<string, Grant>;
  refreshTokens: Map<string, Grant>;
  /** Where the app is registered to return to. Each must match exactly. */
  redirectUris: string[];
  limits: { concurrent: number; minute: number; day: number };
  /** Xero promises neither that a new invoice can be found at once, nor where in a text it looks. */
  search: { lagMs: number; midText: boolean };
  /** The calls to the Accounting API. */
  calls: Call[];
  fault?: (call: Call) => Fault | undefined | Promise<Fault | undefined>;
}

export function createWorld(now: () => number): World {
  return {
    now,
    organisations: [
      createOrganisation('Hill Country Farming Ltd', ['NZD', 'AUD', 'USD', 'GBP', 'EUR', 'CAD']),
      createOrganisation('River Flats Partnership', ['NZD']),
    ],
    connections: [],
    accessTokens: new Map(),
    refreshTokens: new Map(),
    redirectUris: [],
    limits: { concurrent: 5, minute: 60, day: 1000 },
    search: { lagMs: 0, midText: true },
    calls: [],
  };
}

export function liveGrant(
  world: World,
  tokens: ReadonlyMap<string, Grant>,
  token = '',
): Grant | undefined {
  const grant = tokens.get(token.replace(/^Bearer /, ''));
  return grant && grant.expiresAtMs > world.now() ? grant : undefined;
}
