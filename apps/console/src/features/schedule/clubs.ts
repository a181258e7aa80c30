import { useClubs } from '@/state';

export const usePlayingClubs = () => useClubs().clubs.filter(({ withdrawal }) => !withdrawal);
