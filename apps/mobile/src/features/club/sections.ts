import { Position, type Player } from '@floodlit/league/accounts';
import { byKickoff, involves, isInPlay, isOver, isToBePlayed, type Match } from '@floodlit/league/matches';
import { POSITIONS } from '@/shared/football';

export interface ClubSection {
  title: string;
  aside?: string;
  items: readonly (Player | Match)[];
}

export const squadSections = (squad: readonly Player[]): ClubSection[] =>
  Position.options.map((position) => {
    const items = squad.filter((player) => player.position === position);
    return { title: `${POSITIONS[position].name}s`, aside: String(items.length), items };
  });

/** A closed season has no fixtures left, so what was called off follows its results. */
export function matchSections(season: readonly Match[], clubId: string, isClosed: boolean) {
  const own = season.filter((match) => involves(match, clubId)).sort(byKickoff);
  const toPlay = own.filter(isToBePlayed);
  const calledOff = { title: 'Called off', items: own.filter((match) => match.calledOff) };
  const played = { aside: 'Newest first', items: own.filter(isOver).reverse() };
  return {
    fixtures: [
      { title: 'Live now', items: own.filter(isInPlay) },
      { title: 'Coming up', aside: `${toPlay.length} to play`, items: toPlay },
      calledOff,
    ],
    results: isClosed ? [{ title: 'Played', ...played }, calledOff] : [{ title: 'This season', ...played }],
  } satisfies Record<string, ClubSection[]>;
}
