import { id } from '@stockbook/domain/model/fields';
import { type } from 'arktype';

export const changeNumber = type('number.integer & number.safe >= 0');

/**
 * A point in a farm's history on the server. A server that does not know the token has lost that
 * change, even if it has since used the number again.
 */
export const cursorSchema = type({ changeNumber, token: id });

export type Cursor = typeof cursorSchema.infer;

/**
 * The cursors to hold after a reply. Its own stands in only for those that its request carried,
 * which the server checked. One that came meanwhile may be from a history that is now lost.
 */
export function cursorsAfter(
  held: readonly Cursor[],
  carried: readonly Cursor[],
  replied: Cursor,
): Cursor[] {
  const covered = new Set([...carried, replied].map(({ token }) => token));
  return [...held.filter(({ token }) => !covered.has(token)), replied];
}
