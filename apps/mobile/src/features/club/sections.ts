import { Position, type Player } from '@floodlit/league/accounts';
import { byKickoff, involves, isInPlay, isOver, type Match } from '@floodlit/league/matches';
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

export function matchSections(season: readonly Match[], clubId: string) {
  const own = season.filter((match) => involves(match, clubId)).sort(byKickoff);
  const toPlay = own.filter(({ status }) => status === 'scheduled');
  return {
    fixtures: [
      { title: 'Live now', items: own.filter(isInPlay) },
      { title: 'Coming up', aside: `${toPlay.length} to play`, items: toPlay },
    ],
    results: [{ title: 'This season', aside: 'Newest first', items: own.filter(isOver).reverse() }],
  } satisfies Record<string, ClubSection[]>;
}
