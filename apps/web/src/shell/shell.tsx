import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { ProfileContext, profileQuery } from '../account/session';
import { SignInPage } from '../account/sign-in-page';
import { Failure, Loading } from '../ui/states';
import { SideBar } from './side-bar';

/** Sign-in takes the place of whichever page was asked for, so a link still leads where it says. */
export function Shell(): ReactElement {
  const { data: profile, error, refetch } = useQuery(profileQuery);
  if (profile === null) return <SignInPage />;
  if (!profile)
    return (
      <main className="page">
        {error ? <Failure error={error} retry={refetch} /> : <Loading />}
      </main>
    );
  return (
    <ProfileContext key={profile.email} value={profile}>
      <div className="shell">
        <a className="button primary skip" href="#page">
          Skip to the page
        </a>
        <SideBar />
        <main id="page" tabIndex={-1}>
          <Outlet />
        </main>
      </div>
      <ScrollRestoration />
    </ProfileContext>
  );
}
