import { z } from 'zod';
import { toTenths } from './money';
import type { FantasyPlayer, FantasyTeam } from './records';

const Captains = z.object({
  captainId: z.string().nullable(),
  viceCaptainId: z.string().nullable().default(null),
});
export type Captains = z.infer<typeof Captains>;

const NO_CAPTAINS: Captains = { captainId: null, viceCaptainId: null };

const captainsOf = ({ captainId, viceCaptainId }: Captains) => ({ captainId, viceCaptainId });

export const haveSameCaptains = (a: Captains, b: Captains) =>
  a.captainId === b.captainId && a.viceCaptainId === b.viceCaptainId;

/** Gives a player one of the two posts. If they hold the other, its holders swap. */
export function withPost(captains: Captains, post: keyof Captains, id: string): Captains {
  const other = post === 'captainId' ? 'viceCaptainId' : 'captainId';
  return { ...captainsOf(captains), ...(captains[other] === id && { [other]: captains[post] }), [post]: id };
}

/**
 * Changes that a manager has staged. A first pick is a draft on a team with no players and the whole budget.
 * Without a `captainId` it leaves both captains alone. Phones store it, so a new field needs a default.
 */
export const Draft = Captains.extend({
  outIds: z.array(z.string()),
  inIds: z.array(z.string()),
  /** The week that it was staged for. */
  week: z.int().nullable().default(null),
  /** The team's version when it was last edited. */
  version: z.int().default(0),
  /** The team's captains at that time. Others saved since then outrank the draft's. */
  savedCaptains: Captains.default(NO_CAPTAINS),
  /** The team's version when it was confirmed, until the answer comes. */
  sentVersion: z.int().nullable().default(null),
});
export type Draft = z.infer<typeof Draft>;

export const NO_DRAFT: Draft = {
  ...{ outIds: [], inIds: [], ...NO_CAPTAINS },
  ...{ week: null, version: 0, savedCaptains: NO_CAPTAINS, sentVersion: null },
};

type Holding = Pick<FantasyTeam, 'players' | 'bank' | 'sellingPrices' | 'week' | 'version'> & Captains;

type Listing = ReadonlyMap<string, Pick<FantasyPlayer, 'price' | 'position'>>;

export const emptyHolding = (bank: number): Holding => ({
  ...{ players: [], bank, sellingPrices: {}, ...NO_CAPTAINS },
  ...{ week: null, version: 0 },
});

/** Counts those that are only half staged too. */
export const transferCount = ({ outIds, inIds }: Pick<Draft, 'outIds' | 'inIds'>) =>
  Math.max(outIds.length, inIds.length);

type Moment = Pick<FantasyTeam, 'week' | 'version'>;

// Judged by version and not by the squad, since after a Free Hit the players who were sold return.
const wasSaved = (team: Moment, { sentVersion }: Draft) => sentVersion !== null && team.version > sentVersion;

const isForOpenWeek = (team: Moment, { week }: Draft) => week !== null && week === team.week;

export const waitingTransfers = (team: Moment, stored: Draft) =>
  isForOpenWeek(team, stored) && !wasSaved(team, stored) ? transferCount(stored) : 0;

/**
 * What still stands of a stored draft, now that the team may have moved on. Transfers lapse with their week,
 * but a first pick costs nothing and so waits for any week.
 */
export function reopenDraft(team: Holding, stored: Draft) {
  const draft = {
    ...stored,
    ...(!haveSameCaptains(stored.savedCaptains, team) && NO_CAPTAINS),
    outIds: stored.outIds.filter((id) => team.players.includes(id)),
    inIds: stored.inIds.filter((id) => !team.players.includes(id)),
  };
  if (wasSaved(team, stored) || transferCount(draft) === 0) return { draft: NO_DRAFT, hasLapsed: false };
  const hasLapsed = team.players.length > 0 && !isForOpenWeek(team, stored);
  return { draft: hasLapsed ? NO_DRAFT : draft, hasLapsed };
}

/**
 * The draft to store once another change has been saved, so that reversing that change revives none of the old one.
 * Null if there is nothing to store, as when a hidden screen passes an older team.
 */
export function draftAfterChange(team: Holding, stored: Draft) {
  const { draft, hasLapsed } = reopenDraft(team, stored);
  if (
    transferCount(stored) === 0 ||
    hasLapsed ||
    stored.sentVersion !== null ||
    team.version <= stored.version
  )
    return null;
  return edited(team, draft);
}

/** Like for like where it can, which is how a manager thinks of them. */
function pairUp(outIds: string[], inIds: string[], market: Listing) {
  const unpaired = new Set(inIds);
  const pairs = new Map<string, string>();
  const isAlike = (a: string, b: string) => market.get(a)?.position === market.get(b)?.position;
  for (const suits of [isAlike, () => true]) {
    for (const outId of outIds.filter((id) => !pairs.has(id))) {
      const inId = [...unpaired].find((id) => suits(outId, id));
      if (inId && unpaired.delete(inId)) pairs.set(outId, inId);
    }
  }
  return [...pairs].map(([outId, inId]) => ({ outId, inId }));
}

/** The team that a reopened draft would make. Whoever replaces a captain or vice-captain takes over the post. */
export function previewDraft(team: Holding, draft: Draft, market: Listing) {
  const { outIds } = draft;
  const inIds = draft.inIds.filter((id) => market.has(id));
  const players = [...team.players.filter((id) => !outIds.includes(id)), ...inIds];
  const priceOf = (id: string) => team.sellingPrices[id] ?? market.get(id)?.price ?? 0;
  const worth = (ids: string[]) => ids.reduce((sum, id) => sum + toTenths(priceOf(id)), 0);
  const transfers = pairUp(outIds, inIds, market);
  const inPlaceOf = (id: string | null) =>
    players.find((player) => player === id) ?? transfers.find(({ outId }) => outId === id)?.inId ?? null;
  const named = inPlaceOf(draft.captainId) ? draft : team;
  const [captainId, viceCaptainId] = [inPlaceOf(named.captainId), inPlaceOf(named.viceCaptainId)];
  return {
    ...{ outIds, inIds, players, priceOf, transfers, captainId },
    viceCaptainId: viceCaptainId === captainId ? null : viceCaptainId,
    /** Those who were to come in, and have left the league. */
    unavailableIds: draft.inIds.filter((id) => !market.has(id)),
    bankTenths: toTenths(team.bank) + worth(outIds) - worth(inIds),
  };
}

function edited(team: Holding, draft: Draft): Draft {
  if (transferCount(draft) === 0) return NO_DRAFT;
  return {
    ...draft,
    week: team.week,
    version: team.version,
    savedCaptains: captainsOf(team),
    sentVersion: null,
  };
}

export const appointInDraft = (team: Holding, draft: Draft, captains: Captains) =>
  edited(team, { ...draft, ...captainsOf(captains) });

/** Takes a player out of the drafted squad, or puts them in. Taking back a sale is no transfer. */
export function toggleInDraft(team: Holding, draft: Draft, id: string): Draft {
  const list = team.players.includes(id) ? 'outIds' : 'inIds';
  if (!draft[list].includes(id)) return edited(team, { ...draft, [list]: [...draft[list], id] });
  return edited(team, {
    ...draft,
    [list]: draft[list].filter((other) => other !== id),
    // A purchase that is taken back takes its post with it.
    ...(list === 'inIds' && id === draft.viceCaptainId && { viceCaptainId: team.viceCaptainId }),
    ...(list === 'inIds' && id === draft.captainId && NO_CAPTAINS),
  });
}

/** What a manager had on screen. There is no `version` before the first pick, and no `week` after the last. */
export interface Seen {
  week: number | null;
  version?: number;
}

/** Why a change that was begun on `seen` can't be made any more, if it can't. */
export function outdatedReason(seen: Seen, now: Seen) {
  if (now.week === null) return "The season's last deadline has passed.";
  if (seen.week !== null && seen.week < now.week) {
    return `The week ${seen.week} deadline has passed, so this wasn't saved. Changes now count for week ${now.week}.`;
  }
  if (seen.week !== now.week) return `Week ${now.week} has reopened, so this wasn't saved.`;
  return seen.version === now.version ? null : 'Your team has just changed. Close this and check it.';
}
