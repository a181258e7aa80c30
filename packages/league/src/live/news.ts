import { z } from 'zod';
import { Id } from '../api';
import { Match } from '../matches';

/** All that a change did to its topics, so that a phone which has missed nothing needn't ask. */
export const News = z.discriminatedUnion('about', [
  /** Only this match changed, and it kept its place in the programme. Without `row`, its row is as it was. */
  z.object({ about: z.literal('match'), id: Id, row: Match.optional() }),
  /** Only this event's count changed. Of two counts, the one with the higher `version` is the later. */
  z.object({ about: z.literal('event'), id: Id, going: z.int(), version: z.int() }),
]);
export type News = z.infer<typeof News>;
