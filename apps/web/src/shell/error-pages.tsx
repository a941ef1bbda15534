import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Page } from '../ui/page';
import { Empty } from '../ui/states';
import { FARMS_PATH } from './paths';

export function NotFoundPage({
  what = 'There is no page at this address',
}: {
  what?: string;
}): ReactElement {
  return (
    <Page title="Not found">
      <Empty title={what} advice="Check the link, and that you are signed in to the right account.">
        <Link className="button primary" to={FARMS_PATH}>
          See your farms
        </Link>
      </Empty>
    </Page>
  );
}

export function CrashPage(): ReactElement {
  return (
    <Page title="Something went wrong">
      <Empty
        title="This page could not be shown"
        advice="Your records are safe. Check your connection, and reload the page."
      >
        <button className="button primary" onClick={() => location.reload()}>
          Reload
        </button>
      </Empty>
    </Page>
  );
}
