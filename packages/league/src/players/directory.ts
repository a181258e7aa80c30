import { z } from 'zod';
import { Player, Position } from '../accounts';
import { Id, wholeNumber } from '../api';
import { MAX_SEARCH_LENGTH, plainText, searchableName, wordMatcher } from '../search';

const PAGE_SIZE = 50;

/** Room for 16 squads of 30, so that one page can be a phone's offline copy. */
export const LARGEST_PAGE = 500;

export const DirectoryQuery = z.object({
  search: z
    .string()
    .max(MAX_SEARCH_LENGTH, `A search can have at most ${MAX_SEARCH_LENGTH} characters.`)
    .optional(),
  clubId: Id.optional(),
  position: z.enum(Position.options, 'The position must be GK, DEF, MID or FWD.').optional(),
  /** The `next` of the page before. */
  after: z.string().max(1000, 'That is not a page of the directory.').optional(),
  limit: z.coerce
    .number<number>('The limit must be a number.')
    .pipe(wholeNumber('The limit', 1, LARGEST_PAGE))
    .optional(),
});
export type DirectoryQuery = z.infer<typeof DirectoryQuery>;

export const DirectoryPage = z.object({
  players: z.array(Player),
  /** How many match, on all pages. */
  total: z.int(),
  next: z.string().nullable(),
});
export type DirectoryPage = z.infer<typeof DirectoryPage>;

/**
 * Indexes the players once, and gives the function that pages through them by name. A page starts after
 * a name, not after a count, so no row is skipped or repeated when others join or leave meanwhile.
 */
export function directoryOf(players: readonly Player[]) {
  const entries = players
    .map((player) => ({
      player,
      searchable: searchableName(player.name),
      // Two spaces sort before any further word of a name.
      key: `${plainText(player.name)}  ${player.id}`,
    }))
    .sort((a, b) => (a.key < b.key ? -1 : 1));

  return ({
    search = '',
    clubId,
    position,
    after = '',
    limit = PAGE_SIZE,
  }: DirectoryQuery): DirectoryPage => {
    const matches = wordMatcher(search);
    const wanted = entries.filter(
      ({ player, searchable }) =>
        (!clubId || player.clubId === clubId) &&
        (!position || player.position === position) &&
        matches(searchable),
    );
    const ahead = wanted.filter(({ key }) => key > after);
    return {
      players: ahead.slice(0, limit).map(({ player }) => player),
      total: wanted.length,
      next: ahead.length > limit ? (ahead[limit - 1]?.key ?? null) : null,
    };
  };
}
