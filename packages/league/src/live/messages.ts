import { z } from 'zod';
import { MatchAlert } from '../alerts/alert';
import { Id } from '../api';
import { MatchEvent, Snapshot } from '../matches';
import { AnnouncementMessage } from './announcement';
import { News } from './news';
import { MAX_SUBSCRIPTIONS } from './socket';

export const ClientMessage = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('subscribe'),
    matchIds: z.array(Id).max(MAX_SUBSCRIPTIONS),
    /** Asks for each change as a `MatchPatch`. For each id, the `rev` that this socket last brought, or 0. */
    heldRevs: z.array(z.int()).max(MAX_SUBSCRIPTIONS).optional(),
  }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientMessage = z.infer<typeof ClientMessage>;

export const ServerMessage = z.discriminatedUnion('type', [
  Snapshot.extend({ type: z.literal('match.update') }),
  z.object({ type: z.literal('match.event'), event: MatchEvent }),
  z.object({ type: z.literal('alert'), alert: MatchAlert }),
  AnnouncementMessage,
  z.object({
    type: z.literal('pong'),
    /** Milliseconds since 1970. */
    serverTime: z.int(),
    /** By match id, for every subscribed match that exists and every match in play. */
    revs: z.record(Id, z.int()),
    /** By topic, the `at` of its last `league.changed`, so that a missed one is noticed. */
    changedAt: z.record(z.string(), z.int()).optional(),
  }),
  z.object({
    type: z.literal('league.changed'),
    /** Any string, so that an installed app still acts on the topics it knows when the server has more. */
    stale: z.array(z.string()),
    at: z.int().optional(),
    news: News.optional().catch(undefined),
    /** Comes with `news`: for each of `stale`, the `at` of the change before this one, or 0. */
    previousAt: z.array(z.int()).optional(),
    /** How many sockets were told, if they were many. */
    crowd: z.int().optional(),
  }),
]);
export type ServerMessage = z.infer<typeof ServerMessage>;

export type Pong = Extract<ServerMessage, { type: 'pong' }>;
export type LeagueChanged = Extract<ServerMessage, { type: 'league.changed' }>;
