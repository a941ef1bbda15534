import type { Rotation } from '@stockbook/domain/reports/view/report-view';
import {
  describeStrip,
  rotationPaths,
  rotationTicks,
} from '@stockbook/domain/reports/view/rotation-drawing';
import { Fragment, type ReactElement } from 'react';
import { format } from '../api/locale';
import { Key } from '../ui/key';
import { Section } from '../ui/page';

const MOST_DATES = 12;

export function RotationChart({ rotation }: { rotation: Rotation }): ReactElement {
  const ticks = rotationTicks(rotation, format, MOST_DATES);
  const key = rotation.key.map(({ label, tone }) => ({ label, fill: `var(--${tone})` }));
  return (
    <Section title={rotation.title} actions={<Key entries={key} />}>
      <div className="rotation">
        <div className="rotation-dates" aria-hidden>
          <div className="dates">
            {ticks.map(({ at, label }) => (
              <span key={at} style={{ left: `${at * 100}%` }}>
                {label}
              </span>
            ))}
          </div>
        </div>
        {rotation.paddocks.map((paddock, index) => (
          <Fragment key={index}>
            <span aria-hidden>{paddock.name}</span>
            <svg
              role="img"
              aria-label={describeStrip(rotation, paddock, format)}
              viewBox="0 0 1 1"
              preserveAspectRatio="none"
            >
              <path className="grid" d={ticks.map(({ at }) => `M${at} 0v1`).join('')} />
              {rotationPaths(rotation, paddock).map(({ tone, path }) => (
                <path key={tone} d={path} fill={`var(--${tone})`} />
              ))}
            </svg>
          </Fragment>
        ))}
      </div>
    </Section>
  );
}
