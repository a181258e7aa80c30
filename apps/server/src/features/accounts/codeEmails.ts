import { passwordLinkTo, type CodeRequest, type Site } from '@floodlit/league/accounts';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../../context';
import { queueJobs } from '../../platform/jobs/queue';
import type { EmailContent } from '../../platform/mail/layout';
import type { EmailKind } from '../../records/members/emails';
import { members } from '../../records/members/tables';
import { CODE_MINUTES, issueCodes, LINK_MINUTES } from './resetCodes';

const CODE_EMAIL: EmailKind<{ memberId: string; site: Site }> = {
  name: 'code e-mail',
  label: 'Password code',
  isUrgent: true,
  // Someone is locked out without it, and each try makes a new code.
  mayRepeat: true,
  keyOf: ({ memberId }) => memberId,
};

/** A league that has no address can't link, so its e-mail spells the link's code out. */
function contentOf(code: string | undefined, linkCode: string, url: string | null): EmailContent {
  const otherWay = url ? 'the link' : 'the long code';
  return {
    subject: 'Your Floodlit code',
    paragraphs: [
      code
        ? `Enter this code in Floodlit to set your password${url ? ', or follow the link' : ''}:`
        : `Too many codes have been asked for this hour, so set your password with ${otherWay} below.`,
    ],
    code,
    button: url ? { label: 'Set your password', url } : undefined,
    notes: [
      ...(code
        ? [`The code works once, within ${CODE_MINUTES} minutes, and replaces any earlier code.`]
        : []),
      url
        ? `The link works once, within ${LINK_MINUTES} minutes, even if a code is refused.`
        : `If a code is refused, paste this long one in its place, within ${LINK_MINUTES} minutes:\n${linkCode}`,
      "If you didn't ask for this, ignore it. Your password hasn't changed.",
    ],
  };
}

export const composeCodeEmails = ({ db, emails, settings }: Context) =>
  emails.compose(CODE_EMAIL, async ({ member, data, job, leagueAddress }) => {
    const issued = await issueCodes(db, settings.TOKEN_SECRET, member, job);
    if (!issued) return null;
    const { code, linkCode, withdraw } = issued;
    const url =
      leagueAddress && passwordLinkTo(leagueAddress, data.site, { email: member.email, code: linkCode });
    return { ...contentOf(code, linkCode, url), ifUnsent: withdraw };
  });

/** Runs the same statements whether or not the address is known, so that it also fails alike. */
export const queueCodeEmail = ({ write }: Context, { email, site = 'app' }: z.infer<typeof CodeRequest>) =>
  write(async (writing) => {
    const known = await writing.db.select({ id: members.id }).from(members).where(eq(members.email, email));
    await queueJobs(
      writing,
      CODE_EMAIL,
      known.map(({ id }) => ({ memberId: id, site })),
    );
  });
