import { FORMAT } from '@stockbook/domain/model/format';
import { sql } from 'kysely';
import type { Database } from './database';

export const TOO_OLD = `This server knows format ${FORMAT}, and the database has a later one. Update the server. Nothing has been changed.`;

/** Whether the database refused this process, because a later release has migrated it. */
export function refusedAsTooOld(error: unknown): boolean {
  return (error as { code?: string }).code === 'SB001';
}

export function requireFormat(db: Database): Promise<unknown> {
  return sql`SELECT require_format()`.execute(db);
}

export function isTooOld(db: Database): Promise<boolean> {
  return requireFormat(db).then(() => false, refusedAsTooOld);
}
