import type { ReactElement } from 'react';

/** What each colour of a bar, a chart or the map means. */
export function Key({ entries }: { entries: { label: string; fill: string }[] }): ReactElement {
  return (
    <ul className="key">
      {entries.map(({ label, fill }) => (
        <li key={label}>
          <span style={{ background: fill }} />
          {label}
        </li>
      ))}
    </ul>
  );
}
