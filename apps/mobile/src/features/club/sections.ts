import { Position, type Player } from '@floodlit/league/accounts';
import {
  byResultDate,
  involves,
  isAwaitingResult,
  isComing,
  isLive,
  isNotPlayed,
  isOver,
  type Match,
} from '@floodlit/league/matches';
import { POSITIONS } from '@/shared/football';
import type { Programme } from '@/shared/football/useProgramme';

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
export function matchSections({ matches, now }: Programme, clubId: string, isClosed: boolean) {
  const own = matches.filter((match) => involves(match, clubId)).sort(byResultDate);
  const toPlay = own.filter((match) => isComing(match, now));
  const calledOff = {
    title: 'Called off',
    items: own.filter((match) => match.calledOff ?? isNotPlayed(match, now)),
  };
  const played = {
    aside: 'Newest first',
    items: own.filter((match) => isOver(match) || isAwaitingResult(match, now)).reverse(),
  };
  return {
    fixtures: [
      { title: 'Live now', items: own.filter((match) => isLive(match, now)) },
      { title: 'Coming up', aside: `${toPlay.length} to play`, items: toPlay },
      calledOff,
    ],
    results: isClosed ? [{ title: 'Played', ...played }, calledOff] : [{ title: 'This season', ...played }],
  } satisfies Record<string, ClubSection[]>;
}
