import { parseJson } from '@floodlit/client/http';
import { logFailure } from '@floodlit/client/log';
import { accountRoutes } from '@floodlit/league/accounts';
import type { RouteAnswer } from '@floodlit/league/api';
import { arenaNamer } from '@floodlit/league/identity';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const KEY = 'floodlit.profile';

export type Profile = RouteAnswer<typeof accountRoutes.me>;

/** `member` and `league` outlast their phase, for the screens that are still on their way out. */
interface AccountState extends Partial<Profile> {
  /** `pending` also covers an account that is rejected, or not registered for the season. */
  phase: 'restoring' | 'signedOut' | 'pending' | 'approved';
  hasExpired: boolean;
  seasonsOpened: number;
}

export const useAccountState = create<AccountState>(() => ({
  phase: 'restoring',
  hasExpired: false,
  seasonsOpened: 0,
}));

export const useAccountPhase = () => useAccountState(({ phase }) => phase);

/** How many new seasons the running app has moved over to. */
export const useSeasonsOpened = () => useAccountState(({ seasonsOpened }) => seasonsOpened);

/** Whether the server, and not the member, ended the last session. */
export const useSessionExpired = () => useAccountState(({ hasExpired }) => hasExpired);

export function useMember() {
  const member = useAccountState((state) => state.member);
  if (!member) throw new Error('useMember needs a signed-in member.');
  return member;
}

/** The season's rules and the league's name, arenas and time zone. */
export function useLeague() {
  const league = useAccountState((state) => state.league);
  if (!league) throw new Error('useLeague needs an approved member.');
  return league;
}

export const useArenaName = () => arenaNamer(useLeague());

export const savedProfile = {
  read: async () =>
    parseJson(
      accountRoutes.me.answer,
      await AsyncStorage.getItem(KEY).catch(logFailure('Reading the profile')),
    ),
  write: (profile: Profile) =>
    AsyncStorage.setItem(KEY, JSON.stringify(profile)).catch(logFailure('Saving the profile')),
  erase: () => AsyncStorage.removeItem(KEY).catch(logFailure('Erasing the profile')),
};
