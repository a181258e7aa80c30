import { randomUUID } from 'node:crypto';
import { isRefusedWith, type Api } from '@floodlit/client/http';
import { deskRoutes } from '@floodlit/league/desk';
import { Arena, defaultMinute, matchRoutes, type Match, type Snapshot } from '@floodlit/league/matches';
import { afterSwaps } from '@floodlit/league/team';
import { createChance } from '../sample/chance';
import { inventCard, inventGoal } from '../sample/incidents';
import { enterMissingLineups } from './lineups';
import { blowWhistle, bringForward, nextFixture, squadOf } from './programme';

const SECOND = 1_000;
const MINUTE = 60 * SECOND;

/** A newcomer gets a flurry of goals. Kept up for a whole match, that pace would give absurd scores. */
const GOAL_GAP = { flurry: 45 * SECOND, usual: 4 * MINUTE };
const FLURRY = 5 * MINUTE;
const CARD_GAP = 7 * MINUTE;
const HALF_TIME = 2 * MINUTE;
/** How long the script leaves an arena alone after a person has changed its match. */
const GIVE_WAY = MINUTE;

/** Plays both arenas as an admin at the desk would. Each `step` reads the matches afresh and does what is due. */
export function createScript(admin: Api) {
  const chance = createChance('match day');
  const since = (moment: number) => Date.now() - moment;
  const lastRev = new Map<Arena, number | undefined>();
  const personActedAt = { A: 0, B: 0 };
  let newcomerAt = Date.now();
  let goalAt = Date.now() - GOAL_GAP.flurry / 2;
  let cardAt = Date.now() - CARD_GAP + 1.5 * MINUTE;

  function own(match: Snapshot) {
    lastRev.set(match.arena, match.rev);
    return match;
  }

  function isLeftToScript(arena: Arena, match: Match | undefined) {
    if (lastRev.has(arena) && lastRev.get(arena) !== match?.rev) personActedAt[arena] = Date.now();
    lastRev.set(arena, match?.rev);
    return since(personActedAt[arena]) >= GIVE_WAY;
  }

  /** Blows the whistle that is due, if any, and gives the arena's match. The season's last never ends. */
  async function keepTime(arena: Arena, match: Snapshot | undefined, mayPause: boolean) {
    if (match?.status === 'halftime') {
      const isRested = match.halftimeAt && since(Date.parse(match.halftimeAt)) >= HALF_TIME;
      return isRested ? own(await blowWhistle(admin, match, 'live')) : match;
    }
    if (match) {
      const halfEndsAfter = match.periodMinutes * (match.halftimeAt ? 2 : 1);
      if (defaultMinute(match, Date.now()) <= halfEndsAfter) return match;
      if (!match.halftimeAt) return mayPause ? own(await blowWhistle(admin, match, 'halftime')) : match;
    }
    const next = await nextFixture(admin, arena);
    if (!next) return match;
    await enterMissingLineups(admin, next);
    if (match) await blowWhistle(admin, match, 'fulltime');
    return own(await bringForward(admin, next, new Date()));
  }

  async function record(match: Snapshot, invent: typeof inventGoal) {
    const params = { id: match.id };
    const { lineups, substitutions } = await admin.call(matchRoutes.lineups, { params });
    const squads = await Promise.all([squadOf(admin, match.homeId), squadOf(admin, match.awayId)]);
    const players = squads.flat().filter(({ id, clubId }) => {
      const lineup = lineups.find((side) => side.clubId === clubId);
      return !lineup || afterSwaps(lineup.starters, substitutions).includes(id);
    });
    const body = invent({ ...match, players }, chance);
    own(await admin.call(deskRoutes.recordEvent, { params: { ...params, eventId: randomUUID() }, body }));
  }

  async function doWhatIsDue() {
    const { live } = await admin.call(matchRoutes.matchday);
    const running: Snapshot[] = [];
    // One break at a time, so that there is always a match to score in.
    let mayPause = live.every(({ status }) => status === 'live');
    for (const arena of Arena.options) {
      const found = live.find((match) => match.arena === arena);
      if (!isLeftToScript(arena, found)) continue;
      const match = await keepTime(arena, found, mayPause);
      if (match?.status === 'live') running.push(match);
      else mayPause = false;
    }
    if (running.length === 0) return;

    if (since(goalAt) >= GOAL_GAP[since(newcomerAt) < FLURRY ? 'flurry' : 'usual']) {
      await record(chance.pick(running), inventGoal);
      goalAt = Date.now();
    } else if (since(cardAt) >= CARD_GAP) {
      await record(chance.pick(running), inventCard);
      cardAt = Date.now();
    }
  }

  return {
    step: () =>
      doWhatIsDue().catch((error: unknown) => {
        // A person got in between the read and the write. The next step sees what they did.
        if (!isRefusedWith(error, 409)) throw error;
      }),
    welcomeNewcomer() {
      newcomerAt = Date.now();
    },
  };
}
