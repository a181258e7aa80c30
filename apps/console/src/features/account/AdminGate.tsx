import { accountRoutes, passwordLinkIn, permissionsOf } from '@floodlit/league/accounts';
import { useState, type ReactNode } from 'react';
import { IoLockClosedOutline } from 'react-icons/io5';
import { useLocation } from 'wouter';
import { Skeleton, Button, buttonLook, Empty, Loaded } from '@/shared/ui';
import { AdminContext, api, useRead, useLiveFeed, useSignIn } from '@/state';
import { Entrance } from './Entrance';
import { PasswordLinkForm } from './PasswordLinkForm';
import { SignInLayout } from './SignInLayout';

function NotAnAdmin({ email }: { email: string }) {
  const ways = (
    <>
      <a href="/app/" className={buttonLook('primary')}>
        Open the members’ app
      </a>
      <Button kind="secondary" onClick={api.signOut}>
        Sign out
      </Button>
    </>
  );
  return (
    <Empty icon={IoLockClosedOutline} tone="yellow" title="For admins and scorers only" action={ways}>
      {email} isn’t an admin’s or a scorer’s account. If it should be, ask an admin to make it one.
    </Empty>
  );
}

function SignedIn({ children }: { children: ReactNode }) {
  const me = useRead(accountRoutes.me);
  const { member, league } = me.data ?? {};
  const signedIn =
    member && permissionsOf(member).keepScore && league?.seasonId
      ? { admin: member, league: { ...league, seasonId: league.seasonId } }
      : null;
  useLiveFeed(signedIn !== null);

  if (signedIn) return <AdminContext value={signedIn}>{children}</AdminContext>;
  return (
    <SignInLayout>
      <Loaded answer={me} skeleton={<Skeleton className="mx-auto h-1.5 w-32" />}>
        {({ member: { email } }) => <NotAnAdmin email={email} />}
      </Loaded>
    </SignInLayout>
  );
}

/** Shows its children to an approved admin or scorer, and the way in to anybody else. */
export function AdminGate({ children }: { children: ReactNode }) {
  const { phase } = useSignIn();
  const [link, setLink] = useState(() => passwordLinkIn(location));
  const [, navigate] = useLocation();
  function closeLink() {
    navigate('/', { replace: true });
    setLink(null);
  }

  if (phase === 'opening') return null;
  if (link)
    return (
      <SignInLayout>
        <PasswordLinkForm link={link} onClose={closeLink} />
      </SignInLayout>
    );
  return phase === 'signedIn' ? (
    <SignedIn>{children}</SignedIn>
  ) : (
    <SignInLayout>
      <Entrance />
    </SignInLayout>
  );
}
