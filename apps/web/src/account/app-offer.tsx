import { APP_PATH, APP_SESSION_KEY } from '@stockbook/protocol/website';
import type { ReactElement } from 'react';

/** Signing out leaves the app's records where they are, which a shared computer's user must know. */
export function AppOffer(): ReactElement {
  const holdsAccount = localStorage.getItem(APP_SESSION_KEY) !== null;
  return (
    <aside className="app-offer" aria-label="The app">
      <p className="muted">
        {holdsAccount
          ? 'The app on this computer still holds an account’s records.'
          : 'Here to record stock? The app works in this browser, with or without signal.'}
      </p>
      <a className="button" href={`${APP_PATH}/`}>
        Open the app
      </a>
      {holdsAccount && (
        <a className="button quiet" href={`${APP_PATH}/account`}>
          Remove this account from this computer
        </a>
      )}
    </aside>
  );
}
