import type { Api } from '@floodlit/client/http';
import { accountRoutes, type Player } from '@floodlit/league/accounts';
import { slotPositions, matchRoutes, type Match } from '@floodlit/league/matches';
import { countWomen, inboxRoutes, lineupProblem, selectionOf, type PitchRules } from '@floodlit/league/team';
import { squadOf } from './programme';

/** Fills each slot from its own position where it can, keeping the last slots for any women still needed. */
function pickSide(squad: Player[], { startersCount, minWomenOnPitch }: PitchRules) {
  const slots: (string | null)[] = [];
  for (const position of slotPositions(startersCount)) {
    const needsWoman = minWomenOnPitch - countWomen(slots, squad) >= startersCount - slots.length;
    const free = squad.filter(({ id, gender }) => !slots.includes(id) && (gender === 'F' || !needsWoman));
    slots.push((free.find((player) => player.position === position) ?? free[0])?.id ?? null);
  }
  return selectionOf(slots, squad);
}

/** Called only as the match kicks off, so that a captain has until then to submit their own. */
export async function enterMissingLineups(admin: Api, { id, homeId, awayId }: Match) {
  const { league } = await admin.call(accountRoutes.me);
  const { lineups } = await admin.call(matchRoutes.lineups, { params: { id } });
  for (const clubId of [homeId, awayId]) {
    if (!league || lineups.some((lineup) => lineup.clubId === clubId)) continue;
    const squad = await squadOf(admin, clubId);
    const body = pickSide(squad, league);
    if (!lineupProblem(body, squad, league))
      await admin.call(inboxRoutes.enterLineup, { params: { id, clubId }, body });
  }
}
