import { seasonRoutes } from '@floodlit/league/seasons';
import { useRead } from '@/state';

/** The seasons that members can look at, newest first; undefined until they are known. */
export const useSeasons = () =>
  useRead(seasonRoutes.list).data?.seasons.filter(({ state }) => state !== 'draft');
