import { soundsLike } from '@stockbook/domain/import/stock-words';
import type { RecordKind } from '@stockbook/domain/model/record';
import { TALLIED_KINDS } from '../fields';
import { recognise } from './recognise';

/**
 * What a number under "Ewes", "No. of ewes" or "Ewes sold" is of. "Ewes balance" says something
 * else of them, and gives undefined.
 */
export function readStockHeader(
  header: string,
): { stockType: string; kind?: RecordKind } | undefined {
  const words = header.split(/\s+/);
  for (let at = 1; at < words.length; at++) {
    const parts = [words.slice(0, at), words.slice(at)].map((part) =>
      part.join(' ').replace(/^(of|[-–]) |( [-–]|:)$/g, ''),
    );
    for (const [stockType = '', said = ''] of [parts, [...parts].reverse()]) {
      const field = soundsLike(stockType) && !soundsLike(said) && recognise(said)?.field;
      if (!field) continue;
      const kind = TALLIED_KINDS.find((each) => field === `${each}Tally`);
      return (kind ?? field === 'quantity') ? { stockType, kind } : undefined;
    }
  }
  return { stockType: header };
}
