import { logFailure } from '@floodlit/client/log';
import { saveFeed } from '@floodlit/client/reads';
import { accountRoutes, type Member } from '@floodlit/league/accounts';
import { arenaNamer, type LeagueIdentity } from '@floodlit/league/identity';
import type { LeagueRules } from '@floodlit/league/seasons';
import { createContext, use } from 'react';
import { create } from 'zustand';
import { api, feed, reads } from './client';
import { deskCache } from './deskCache';

export const useSignIn = create<{ phase: 'opening' | 'signedIn' | 'signedOut' | 'expired' }>(() => ({
  phase: 'opening',
}));

const recall = saveFeed(feed, deskCache);

/** Follows the stored tokens, dropping whatever was read with earlier ones. */
export async function openSession(without: 'signedOut' | 'expired' = 'signedOut') {
  const token = await api.accessToken().catch(logFailure('Reading the token'));
  feed.matches.clear();
  reads.forgetSignedIn();
  await (token ? deskCache.open().then(recall) : deskCache.erase());
  useSignIn.setState({ phase: token ? 'signedIn' : without });
}

api.on('ended', (reason) => void openSession(reason));
api.on('switched', () => void openSession());
api.on('notApproved', () => void reads.refetch(reads.options(accountRoutes.me)));
addEventListener('online', () => void api.finishSignOuts());
void api.finishSignOuts();
void openSession();

export const AdminContext = createContext<{
  admin: Member;
  league: LeagueRules & LeagueIdentity & { timeZone: string; seasonId: string };
} | null>(null);

export function useAdmin() {
  const signedIn = use(AdminContext);
  if (!signedIn) throw new Error('This page is only for a signed-in admin.');
  return signedIn;
}

export const useTimeZone = () => useAdmin().league.timeZone;

export const useArenaName = () => arenaNamer(useAdmin().league);
