import { PASTURE, PASTURE_VIEW_BOX } from '@stockbook/domain/look/pasture';
import { EAR_TAG_PATH, HILL_PATHS, TALLY_PATH } from '@stockbook/domain/look/shapes';
import type { ReactElement } from 'react';

export function Icon({ path }: { path: string }): ReactElement {
  return (
    <svg aria-hidden className="icon" viewBox="0 0 24 24">
      <path d={path} />
    </svg>
  );
}

export function EarTag(): ReactElement {
  return (
    <svg aria-hidden className="ear-tag" viewBox="0 0 64 64">
      <path d={EAR_TAG_PATH} fillRule="evenodd" />
      <path d={TALLY_PATH} stroke="currentColor" strokeWidth={3.4} strokeLinecap="round" />
    </svg>
  );
}

export function Hills(): ReactElement {
  return (
    <svg aria-hidden className="hills" viewBox="0 0 400 60" preserveAspectRatio="none">
      <path d={HILL_PATHS.farHill} fill="var(--farHill)" />
      <path d={HILL_PATHS.nearHill} fill="var(--nearHill)" />
    </svg>
  );
}

export function Pasture(): ReactElement {
  return (
    <svg aria-hidden className="pasture" viewBox={PASTURE_VIEW_BOX} strokeLinecap="round">
      {PASTURE.map(({ colour, ...shape }, index) => (
        <path
          key={index}
          {...shape}
          fill="none"
          {...{ [shape.strokeWidth ? 'stroke' : 'fill']: `var(--${colour})` }}
        />
      ))}
    </svg>
  );
}
