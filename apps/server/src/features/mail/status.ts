import type { ListedEmail } from '@floodlit/league/mail';
import { and, count, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Writing } from '../../platform/changes/changes';
import type { Database } from '../../platform/database/store';
import { jobs } from '../../platform/jobs/queue';
import { SENT } from '../../records/members/emails';
import { members } from '../../records/members/tables';

type State = ListedEmail['state'];
type Labels = Map<string, string>;

const LISTED = 50;
const INTERRUPTED = 'The server stopped while sending it.';

const KIND = sql<string>`${jobs.data} ->> 'kind'`;
/** Null for a job that found nothing to send. */
const STATE = sql<State>`case
  when ${jobs.state} = 'completed' then case when ${jobs.output} ->> 'result' = ${sql.raw(`'${SENT}'`)} then 'sent' end
  when ${jobs.state} = 'failed' then 'failed'
  when ${jobs.output} is null then 'waiting'
  else 'retrying' end`;

const isEmail = (labels: Labels) => inArray(KIND, [...labels.keys()]);

export async function readMailStatus(db: Database, labels: Labels) {
  async function list(states: State[], usualReason: string | null) {
    const rows = await db
      .select({
        id: jobs.id,
        kind: KIND,
        name: members.name,
        email: members.email,
        state: STATE,
        output: jobs.output,
        queuedAt: jobs.createdOn,
      })
      .from(jobs)
      .innerJoin(members, eq(sql`${members.id}::text`, sql`${jobs.data} -> 'data' ->> 'memberId'`))
      .where(and(isEmail(labels), inArray(STATE, states)))
      .orderBy(desc(jobs.createdOn), jobs.id)
      .limit(LISTED);
    return rows.map(({ kind, output, ...email }) => ({
      ...email,
      label: labels.get(kind) ?? kind,
      reason: output?.reason ?? usualReason,
    }));
  }

  const totals = await db
    .select({ state: STATE, total: count() })
    .from(jobs)
    .where(isEmail(labels))
    .groupBy(sql`1`);
  const counts = { waiting: 0, retrying: 0, failed: 0, sent: 0 };
  for (const { state, total } of totals) if (state) counts[state] = total;
  return {
    counts,
    failures: await list(['retrying', 'failed'], INTERRUPTED),
    others: await list(['waiting', 'sent'], null),
  };
}

/** An e-mail that had been given up on gets one more try. */
export async function retryEmails({ db, announce }: Writing, labels: Labels) {
  await db
    .update(jobs)
    .set({ state: 'retry', startAfter: sql`now()`, completedOn: null })
    .where(and(isEmail(labels), inArray(jobs.state, ['retry', 'failed'])));
  announce('jobs', null);
}
