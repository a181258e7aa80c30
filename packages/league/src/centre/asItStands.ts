import { involves, isInPlay, isProvisional, type Match } from '../matches';
import { hasResults, isVoid, tableOf, type TableRow } from '../table';

export interface StandingRow extends TableRow {
  /** Places gained on the signed table. There are none until that has a result. */
  moved?: number;
  /** The club's match in play, or else its last provisional result. */
  unsigned?: Match;
}

/** The table if every live and provisional score were signed now. Null when there is no such score. */
export function asItStands(
  ...[clubs, matches, adjustments]: Parameters<typeof tableOf>
): StandingRow[] | null {
  const unsigned = matches.filter(
    (match) => (isInPlay(match) || isProvisional(match)) && !isVoid(match, clubs),
  );
  if (unsigned.length === 0) return null;
  const official = tableOf(clubs, matches, adjustments);
  const asSigned = matches.map((match): Match =>
    unsigned.includes(match) ? { ...match, status: 'signed' } : match,
  );
  return tableOf(clubs, asSigned, adjustments).map((row) => {
    const own = unsigned.filter((match) => involves(match, row.clubId));
    const before = official.findIndex(({ clubId }) => clubId === row.clubId) + 1;
    return {
      ...row,
      moved: hasResults(official) ? before - row.position : 0,
      unsigned: own.find(isInPlay) ?? own.at(-1),
    };
  });
}
