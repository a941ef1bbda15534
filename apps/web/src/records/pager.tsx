import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { RECORDS_PER_PAGE } from '@stockbook/protocol/view';
import type { ReactElement } from 'react';
import { Link, useLocation } from 'react-router';
import { format } from '../api/locale';
import { searchOf } from '../shell/paths';
import { useAddress } from '../shell/use-address';
import { Icon } from '../ui/art';

/**
 * The server pages forwards from a mark. The way back is the trail of marks in the tab's
 * history, which a page that was opened from a link does not have.
 */
export function Pager({ count, next }: { count: number; next: string | undefined }): ReactElement {
  const [address] = useAddress();
  const { after = '' } = address;
  const kept = useLocation().state as string[] | null;
  const trail = after ? kept : [];
  const pageAfter = (mark: string | undefined): string =>
    `.${searchOf({ ...address, after: mark })}`;
  const before = (trail?.length ?? 0) * RECORDS_PER_PAGE;
  return (
    <nav className="pager" aria-label="Pages">
      <p role="status">
        {trail && (after || next)
          ? `Records ${format.count(before + 1)} to ${format.count(before + count)}`
          : format.counted(count, 'record')}
        {next && ', with more to follow'}
      </p>
      {after && (
        <Link className="button" to={pageAfter(trail?.at(-1))} state={trail?.slice(0, -1)}>
          <Icon path={mdiChevronLeft} />
          {trail ? 'Previous' : 'First page'}
        </Link>
      )}
      {next && (
        <Link className="button" to={pageAfter(next)} state={trail && [...trail, after]}>
          Next
          <Icon path={mdiChevronRight} />
        </Link>
      )}
    </nav>
  );
}
