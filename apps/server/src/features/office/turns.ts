import { sql } from 'drizzle-orm';
import type { Changes, Writing } from '../../platform/changes/changes';
import { brokenConstraint } from '../../platform/database/errors';
import { conflict } from '../../platform/http/refusal';

const CLASHES = {
  member_email: 'Another member has this e-mail address.',
  member_number: 'Another member has this member number.',
  club_name: 'Another club has this name.',
  seasons_pkey: 'An earlier season has this name.',
};
type Constraint = keyof typeof CLASHES;

const isClash = (name: unknown): name is Constraint => typeof name === 'string' && name in CLASHES;

export const clash = (constraint: Constraint) => conflict('already_taken', CLASHES[constraint]);

/** A write to the league's records. These run one at a time on all instances, so each sees the last one's rows. */
export const writeInTurn = <Result>(
  { write }: Pick<Changes, 'write'>,
  work: (writing: Writing) => Promise<Result>,
) =>
  write(async (writing) => {
    await writing.db.execute(sql`select pg_advisory_xact_lock(hashtext('floodlit office'))`);
    return work(writing);
  }).catch((error: unknown) => {
    const constraint = brokenConstraint(error);
    throw isClash(constraint) ? clash(constraint) : error;
  });
