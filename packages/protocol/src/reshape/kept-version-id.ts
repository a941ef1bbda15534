import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { StoredRow } from './reshaping';

/** The id of the revision in which the server keeps a version. Stored ids depend on it. */
export function keptVersionId(
  table: string,
  { id, updatedAt, updatedBy }: Pick<StoredRow, 'id' | 'updatedAt' | 'updatedBy'>,
  outcome: string,
): string {
  const hash = sha256(utf8ToBytes([table, id, updatedAt, updatedBy, outcome].join('/')));
  return bytesToHex(hash).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}
