import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/store';
import { setHasActed, type JobKind } from '../../platform/jobs/queue';
import type { RunningJob, Workers } from '../../platform/jobs/workers';
import type { EmailContent, Letterhead } from '../../platform/mail/layout';
import { MayHaveArrived, type Mailer } from '../../platform/mail/mailer';
import { readPicture } from '../pictures/reading';
import { readLeagueSettings } from '../settings/leagueSettings';
import { members } from './tables';

interface Addressed {
  memberId: string;
}

/** A job that e-mails one member. Queue it with `queueJobs`. */
export interface EmailKind<Data extends Addressed = Addressed> extends JobKind<Data> {
  /** What the console calls it. */
  label: string;
  /** Whether to send it again when it may have arrived. */
  mayRepeat?: boolean;
}

interface Occasion<Data> {
  member: typeof members.$inferSelect;
  data: Data;
  job: RunningJob;
  /** What links start with. Null until the admin has given it. */
  leagueAddress: string | null;
  leagueName: string | null;
}

interface Composed extends EmailContent {
  /** Runs in the transaction that records the e-mail as sent, and stops it by throwing. */
  onSending?: (db: Database) => Promise<void>;
  /** Undoes `onSending`, when the mail server then refuses the e-mail. */
  onRefused?: (db: Database) => Promise<void>;
  /** Undoes what composing stored. */
  ifUnsent?: () => Promise<void>;
}

/** Gives null if there is no longer anything to say. */
type Compose<Data> = (occasion: Occasion<Data>) => Promise<Composed | null>;

export const SENT = 'sent';

/** An e-mail is composed as it is sent, so the queue holds no text, address or code, and none goes out of date. */
export function createEmails(db: Database, workers: Workers, mailer: Mailer) {
  const labels = new Map<string, string>();

  /** Records the e-mail as sent just before it is, since after a crash nobody could tell. */
  async function sendOnce(
    job: RunningJob,
    member: Occasion<unknown>['member'],
    content: Composed,
    letterhead: Letterhead,
  ) {
    const record = { isMade: false };
    try {
      await mailer.send(member, content, letterhead, async () => {
        await db.transaction(async (tx) => {
          if (!(await setHasActed(tx, job.id, true))) throw new MayHaveArrived();
          await content.onSending?.(tx);
        });
        record.isMade = true;
      });
    } catch (error) {
      if (record.isMade && !(error instanceof MayHaveArrived)) {
        await db.transaction(async (tx) => {
          await setHasActed(tx, job.id, false);
          await content.onRefused?.(tx);
        });
      }
      throw error;
    }
  }

  function compose<Data extends Addressed>(kind: EmailKind<Data>, contentOf: Compose<Data>) {
    labels.set(kind.name, kind.label);
    workers.handle(kind, async (data, job) => {
      if (job.hasActed) throw new MayHaveArrived();
      const [member] = await db.select().from(members).where(eq(members.id, data.memberId));
      const { address: leagueAddress, name: leagueName, logoUrl } = await readLeagueSettings(db);
      const logo = await readPicture(db, logoUrl);
      const content = member && (await contentOf({ member, data, job, leagueAddress, leagueName }));
      if (!content) return null;
      const letterhead = { name: leagueName, logo: logo?.bytes };
      try {
        if (kind.mayRepeat) await mailer.send(member, content, letterhead);
        else await sendOnce(job, member, content, letterhead);
        return SENT;
      } catch (error) {
        if (!(error instanceof MayHaveArrived)) await content.ifUnsent?.();
        throw error;
      }
    });
  }

  return { compose, labels };
}
