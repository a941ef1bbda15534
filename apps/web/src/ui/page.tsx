import { mdiPrinterOutline } from '@mdi/js';
import { type PropsWithChildren, type ReactElement, type ReactNode, useId } from 'react';
import { Link } from 'react-router';
import { Icon } from './art';

interface Titled extends PropsWithChildren {
  title: string;
  actions?: ReactNode;
}

interface PageProps extends Titled {
  /** In place of the title, which goes into the browser's history and so never holds farm data. */
  heading?: string;
  subtitle?: string;
}

export function Page({
  title,
  heading = title,
  subtitle,
  actions,
  children,
}: PageProps): ReactElement {
  return (
    <div className="page">
      <title>{`${title} · Stock Book`}</title>
      <div className="page-head">
        <hgroup>
          <h1>{heading}</h1>
          {subtitle && <p>{subtitle}</p>}
        </hgroup>
        <div className="actions">{actions}</div>
      </div>
      {children}
    </div>
  );
}

export function Section({ title, actions, children }: Titled): ReactElement {
  const id = useId();
  return (
    <section className="section" aria-labelledby={id}>
      <div className="section-head">
        <h2 id={id}>{title}</h2>
        {actions}
      </div>
      {children}
    </section>
  );
}

export function PrintButton(): ReactElement {
  return (
    <button className="button" onClick={() => print()}>
      <Icon path={mdiPrinterOutline} />
      Print
    </button>
  );
}

export interface Headline {
  label: string;
  value: string;
  note?: ReactNode;
  to?: string;
}

/** A page's leading figures, side by side. */
export function Headlines({ figures }: { figures: Headline[] }): ReactElement | null {
  if (figures.length === 0) return null;
  return (
    <dl className="headlines">
      {figures.map(({ label, value, note, to }) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>
            <strong>
              {to ? (
                <Link to={to} aria-label={`${label}: ${value}`}>
                  {value}
                </Link>
              ) : (
                value
              )}
            </strong>
            {note}
          </dd>
        </div>
      ))}
    </dl>
  );
}
