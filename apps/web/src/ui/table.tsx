import { mdiArrowDown, mdiArrowUp } from '@mdi/js';
import type { KeyboardEvent, PropsWithChildren, ReactElement } from 'react';
import { Icon } from './art';

export type Order = 'asc' | 'desc';

/** The arrow keys go from one row's link to the next. */
function stepRows(event: KeyboardEvent<HTMLElement>): void {
  const step = { ArrowDown: 1, ArrowUp: -1 }[event.key];
  const links = [...event.currentTarget.querySelectorAll<HTMLElement>('.row-link')];
  const at = links.indexOf(event.target as HTMLElement);
  if (!step || at < 0) return;
  event.preventDefault();
  links[at + step]?.focus();
}

/** A ruled table, which scrolls sideways where the window is too narrow for it. */
export function Table({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <div className="table" role="group" aria-label={label} tabIndex={0} onKeyDown={stepRows}>
      <table aria-label={label}>{children}</table>
    </div>
  );
}

type HeaderProps = PropsWithChildren<{ className?: string }>;

export function Header(props: HeaderProps): ReactElement {
  return <th scope="col" {...props} />;
}

interface SortHeaderProps extends HeaderProps {
  /** Absent when the table is sorted by another column. */
  order: Order | undefined;
  /** Figures and dates start with the largest, and names with A. */
  first: Order;
  onSort: (order: Order) => void;
}

export function SortHeader({
  order,
  first,
  className,
  onSort,
  children,
}: SortHeaderProps): ReactElement {
  const reversed = order === 'asc' ? 'desc' : 'asc';
  return (
    <th scope="col" className={className} aria-sort={order && `${order}ending`}>
      <button onClick={() => onSort(order ? reversed : first)}>
        {children}
        {order && <Icon path={order === 'asc' ? mdiArrowUp : mdiArrowDown} />}
      </button>
    </th>
  );
}
