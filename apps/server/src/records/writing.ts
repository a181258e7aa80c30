import { sql } from 'drizzle-orm';
import type { Changes, Writing } from '../platform/changes/changes';
import { brokenConstraint } from '../platform/database/errors';
import { conflict } from '../platform/http/refusal';

/** The changes that other work follows. Each record adds its own. */
export interface FollowedChanges {
  /** Once for a write that adds, deletes, moves, calls off or kicks off any of a season's matches. */
  programme: { seasonId: string };
}

type Kind = keyof FollowedChanges;

export type FollowUps = {
  [K in Kind]: ((change: FollowedChanges[K], writing: LeagueWriting) => Promise<void>)[];
};

/** A write to the league's records. */
export interface LeagueWriting extends Writing {
  /** Null for the `floodlit` command. */
  authorId: string | null;
  /** Runs the steps that `followUps.ts` lists, in this transaction. */
  followUp: <K extends Kind>(kind: K, change: FollowedChanges[K]) => Promise<void>;
}

const TAKEN = {
  member_email: 'Another member has this e-mail address.',
  member_number: 'Another member has this member number.',
  club_name_in_season: 'Another club has this name.',
  season_name: 'Another season has this name.',
};
type Constraint = keyof typeof TAKEN;

const isUniqueName = (name: unknown): name is Constraint => typeof name === 'string' && name in TAKEN;

export const alreadyTaken = (constraint: Constraint) => conflict('already_taken', TAKEN[constraint]);

type Author = { id: string } | null;
type Work<Result> = (writing: LeagueWriting) => Promise<Result>;

export function createWriters({ write }: Changes, followUps: FollowUps) {
  const writeAs = <Result>(author: Author, work: Work<Result>) =>
    write((plain) => {
      const writing: LeagueWriting = {
        ...plain,
        authorId: author?.id ?? null,
        async followUp(kind, change) {
          for (const step of followUps[kind]) await step(change, writing);
        },
      };
      return work(writing);
    });

  return {
    writeAs,

    /** For seasons, clubs, members and fixtures. These run one at a time on all instances, so each sees the last. */
    writeInTurn: <Result>(author: Author, work: Work<Result>) =>
      writeAs(author, async (writing) => {
        await writing.db.execute(sql`select pg_advisory_xact_lock(hashtext('floodlit office'))`);
        return work(writing);
      }).catch((error: unknown) => {
        const constraint = brokenConstraint(error);
        throw isUniqueName(constraint) ? alreadyTaken(constraint) : error;
      }),
  };
}
