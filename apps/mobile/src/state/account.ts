import { isMadeStale } from '@floodlit/client/live';
import { logFailure, logger } from '@floodlit/client/log';
import { accountRoutes, permissionsOf, type Member } from '@floodlit/league/accounts';
import { replaceEqualDeep } from '@tanstack/react-query';
import { api, feed } from './client';
import { eraseLeagueData, forgetEndedSeason, goLive, openLeagueData } from './leagueData';
import { writes } from './outbox';
import { savedProfile, useAccountState, type Profile } from './profile';

const { getState, setState } = useAccountState;

// Each request about the account is numbered when it is made, so that a slow answer can't undo a later one.
let lastTurn = 0;
let shownTurn = 0;
let hasCheckFailed = false;

function isNewSeason({ seasonId, season }: NonNullable<Profile['league']>) {
  const { phase, league: shown } = getState();
  if (phase !== 'approved' || !shown) return false;
  // A profile saved before seasons had ids has only the name.
  return shown.seasonId ? shown.seasonId !== seasonId : shown.season !== season;
}

async function show(profile: Profile, turn = ++lastTurn) {
  if (turn < shownTurn) return;
  shownTurn = turn;
  void savedProfile.write(profile);
  const { member, league } = profile;
  const outbox = writes.open(member.id);
  if (member.status !== 'approved' || !league) {
    setState({ phase: 'pending', member });
    return eraseLeagueData();
  }
  await Promise.all([openLeagueData(member.id), outbox]);
  if (turn < shownTurn) return;
  goLive();
  let { seasonsOpened } = getState();
  if (isNewSeason(league)) {
    forgetEndedSeason();
    seasonsOpened++;
  }
  setState((state) =>
    replaceEqualDeep(state, { ...state, phase: 'approved', member, league, seasonsOpened }),
  );
}

async function leave(reason?: 'signedOut' | 'expired') {
  shownTurn = ++lastTurn;
  setState({ phase: 'signedOut', hasExpired: reason === 'expired' });
  await Promise.all([
    savedProfile.erase(),
    eraseLeagueData(),
    writes.close({ discard: reason === 'signedOut' }),
  ]);
}

async function recheck() {
  const turn = ++lastTurn;
  hasCheckFailed = false;
  await show(await api.call(accountRoutes.me), turn);
}

function recheckQuietly() {
  recheck().catch((error: unknown) => {
    logger.info('Checking the account', error);
    hasCheckFailed = true;
  });
}

const enterBy =
  <Body>(signIn: (body: Body) => Promise<Member>) =>
  async (body: Body) => {
    const member = await signIn(body);
    if (!permissionsOf(member).seeLeague) return show({ member, league: null });
    goLive();
    try {
      await recheck();
    } catch (error) {
      // The screens need the league's rules, and a sign-in that fails must change nothing.
      void api.signOut();
      throw error;
    }
  };

export const account = {
  signIn: enterBy(api.signIn),
  setPassword: enterBy(api.setPassword),
  signOut: api.signOut,
  recheck,
};

/** Opens the last session from the disk, without waiting for the server. */
export async function restoreAccount() {
  void api.finishSignOuts();
  const turn = ++lastTurn;
  // A secure store that can't be read just now is not an empty one.
  const [token, profile] = await Promise.all([
    api.accessToken().catch(logFailure('Reading tokens')),
    savedProfile.read(),
  ]);
  if (turn < shownTurn) return;
  if (token === null) return leave();
  if (profile) {
    await show(profile, turn);
    return recheckQuietly();
  }
  // The keychain outlives a reinstall, and a new release may not accept what an old one saved.
  goLive();
  await recheck().catch((error: unknown) => {
    logger.info('Restoring the account', error);
    return turn < shownTurn ? undefined : leave();
  });
}

/** Catches up after time in a pocket, or a change of network. */
export function catchUp() {
  void api.finishSignOuts();
  if (getState().phase === 'pending') recheckQuietly();
  else feed.wake();
}

api.on('ended', (reason) => void leave(reason));
api.on('switched', () => {
  if (getState().phase !== 'signedOut') void leave();
  void restoreAccount();
});
api.on('notApproved', () => {
  const { phase, member } = getState();
  if (phase !== 'approved' || !member) return;
  void show({ member: { ...member, status: 'pending' }, league: null });
  recheckQuietly();
});
feed.on('stale', (stale) => {
  if (isMadeStale(accountRoutes.me, stale)) recheckQuietly();
});
feed.on('pong', () => {
  if (hasCheckFailed) recheckQuietly();
});
