import { AGE_BANDS } from '@stockbook/domain/ledger/age';
import type { ReactElement } from 'react';
import { format } from '../api/locale';
import { Key } from '../ui/key';

const colourOf = (band: number): string => `var(--age${band})`;

/** Head in each of AGE_BANDS as a stacked bar, which takes `share` of its column's width. */
export function AgeBar({
  bands,
  share = 1,
}: {
  bands: readonly number[];
  share?: number;
}): ReactElement | null {
  const held = AGE_BANDS.flatMap((name, band) => {
    const head = bands[band] ?? 0;
    return head > 0 ? { band, head, words: `${name}: ${format.count(head)}` } : [];
  });
  if (held.length === 0) return null;
  return (
    <div
      className="age-bar"
      role="img"
      aria-label={held.map(({ words }) => words).join(', ')}
      style={{ width: `${share * 100}%` }}
    >
      {held.map(({ band, head, words }) => (
        <span key={band} title={words} style={{ flexGrow: head, background: colourOf(band) }} />
      ))}
    </div>
  );
}

export function AgeKey(): ReactElement {
  return <Key entries={AGE_BANDS.map((label, band) => ({ label, fill: colourOf(band) }))} />;
}
