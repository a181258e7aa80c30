import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/store';
import type { JobKind } from '../../platform/jobs/queue';
import type { RunningJob, Workers } from '../../platform/jobs/workers';
import type { EmailContent } from '../../platform/mail/layout';
import type { Mailer } from '../../platform/mail/mailer';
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
}

interface Occasion<Data> {
  member: typeof members.$inferSelect;
  data: Data;
  job: RunningJob;
  /** What links start with. Null until the admin has given it. */
  leagueAddress: string | null;
  leagueName: string | null;
}

/** Gives null if there is no longer anything to say. `ifUnsent` undoes what composing stored. */
type Compose<Data> = (
  occasion: Occasion<Data>,
) => Promise<(EmailContent & { ifUnsent?: () => Promise<void> }) | null>;

export const SENT = 'sent';

/** An e-mail is composed as it is sent, so the queue holds no text, address or code, and none goes out of date. */
export function createEmails(db: Database, workers: Workers, mailer: Mailer) {
  const labels = new Map<string, string>();

  function compose<Data extends Addressed>(kind: EmailKind<Data>, contentOf: Compose<Data>) {
    labels.set(kind.name, kind.label);
    workers.handle(kind, async (data, job) => {
      const [member] = await db.select().from(members).where(eq(members.id, data.memberId));
      const { address: leagueAddress, name: leagueName, logoUrl } = await readLeagueSettings(db);
      const logo = await readPicture(db, logoUrl);
      const content = member && (await contentOf({ member, data, job, leagueAddress, leagueName }));
      if (!content) return null;
      try {
        await mailer.send(member, content, { name: leagueName, logo: logo?.bytes });
        return SENT;
      } catch (error) {
        await content.ifUnsent?.();
        throw error;
      }
    });
  }

  return { compose, labels };
}
