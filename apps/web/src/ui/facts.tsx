import type { ReactElement, ReactNode } from 'react';

interface FactsProps {
  facts: { label: string; value: ReactNode }[];
  className?: string;
}

export function Facts({ facts, className = 'facts' }: FactsProps): ReactElement | null {
  if (facts.length === 0) return null;
  return (
    <dl className={className}>
      {facts.map(({ label, value }, index) => (
        <div key={index}>
          <dt>{label}</dt>
          <dd>{value ?? '–'}</dd>
        </div>
      ))}
    </dl>
  );
}
