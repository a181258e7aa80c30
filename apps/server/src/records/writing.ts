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

/** Every change that one write made, in order. */
export type WholeWrite = { [K in Kind]?: FollowedChanges[K][] };

type Step<Change> = (change: Change, writing: LeagueWriting) => Promise<void>;

type StepsByKind = { [K in Kind]?: Step<FollowedChanges[K]>[] };

/** The steps `atEnd` run once, when the write has made all of its changes. */
export type FollowUps = StepsByKind & { atEnd: Step<WholeWrite>[] };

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

export function createWriters({ write }: Changes, { atEnd, ...byKind }: FollowUps) {
  const steps: StepsByKind = byKind;
  const writeAs = <Result>(author: Author, work: Work<Result>) =>
    write(async (plain) => {
      const made: WholeWrite = {};
      const writing: LeagueWriting = {
        ...plain,
        authorId: author?.id ?? null,
        async followUp(kind, change) {
          const ofKind: (typeof change)[] = (made[kind] ??= []);
          ofKind.push(change);
          for (const step of steps[kind] ?? []) await step(change, writing);
        },
      };
      const result = await work(writing);
      for (const step of atEnd) await step(made, writing);
      return result;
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
