import { passwordLinkTo, permissionsOf } from '@floodlit/league/accounts';
import { INVITATION_GAP_MINUTES, invitationRoutes, type Newcomer } from '@floodlit/league/invitations';
import { and, eq, lt, notExists, sql } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';
import type { Context } from '../../context';
import type { Writing } from '../../platform/changes/changes';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { conflict } from '../../platform/http/refusal';
import { queueJobs } from '../../platform/jobs/queue';
import type { EmailKind } from '../../records/members/emails';
import { passwords } from '../../records/members/loginTables';
import type { MemberChange } from '../../records/members/planning';
import { readMembers } from '../../records/members/reading';
import { members } from '../../records/members/tables';
import { CURRENT_SEASON } from '../../records/seasons/reading';
import { readLeagueSettings } from '../../records/settings/leagueSettings';
import { issueInvitation, withNewAddress } from './resetCodes';
import { invitations } from './tables';

const INVITATION: EmailKind = {
  name: 'invitation e-mail',
  label: 'Invitation',
  keyOf: ({ memberId }) => memberId,
};

const NO_ADDRESS = "An invitation's link needs the league's address. Set it under League.";

/** A first sign-in always sets a password, so having none means never having signed in. */
async function readNewcomers(db: Database, ids?: string[]): Promise<Newcomer[]> {
  const hasNoPassword = notExists(db.select().from(passwords).where(eq(passwords.memberId, members.id)));
  const newcomers = await readMembers(
    db,
    CURRENT_SEASON,
    and(hasNoPassword, ids && isAmong(members.id, ids)),
  );
  const sent = await db
    .select()
    .from(invitations)
    .where(ids && isAmong(invitations.memberId, ids));
  const sentTo = keyBy(sent, ({ memberId }) => memberId);
  return newcomers.map((member) => ({
    memberId: member.id,
    invitedAt: sentTo[member.id]?.invitedAt ?? null,
    canBeInvited: permissionsOf(member).seeLeague,
  }));
}

/** Gives the number invited. */
async function invite(writing: Writing, ids?: string[]) {
  const { db, announce } = writing;
  if (!(await readLeagueSettings(db)).address) throw conflict('no_address', NO_ADDRESS);
  const wanted = (await readNewcomers(db, ids)).filter(({ canBeInvited }) => canBeInvited);
  if (wanted.length === 0) return 0;
  const due = await db
    .insert(invitations)
    .values(wanted.map(({ memberId }) => ({ memberId })))
    .onConflictDoUpdate({
      target: invitations.memberId,
      set: { invitedAt: sql`now()` },
      setWhere: lt(invitations.invitedAt, sql`now() - make_interval(mins => ${INVITATION_GAP_MINUTES})`),
    })
    .returning({ memberId: invitations.memberId });
  await queueJobs(writing, INVITATION, due);
  announce('stale', { topics: ['invitations'] });
  return due.length;
}

export function serveInvitations({ serve, db, writeInTurn, emails, settings }: Context) {
  serve(invitationRoutes.list, async () => ({ neverSignedIn: await readNewcomers(db) }));

  serve(invitationRoutes.send, async ({ member, body }) => ({
    invited: await writeInTurn(member, (writing) => invite(writing, body.memberIds)),
  }));

  emails.compose(INVITATION, async ({ member, job, leagueAddress, leagueName }) => {
    const [newcomer] = await readNewcomers(db, [member.id]);
    if (!newcomer?.canBeInvited) return null;
    if (!leagueAddress) throw new Error(NO_ADDRESS);
    const issued = await issueInvitation(db, settings.TOKEN_SECRET, member, job);
    if (!issued) return null;
    const { email } = member;
    return {
      subject: `Your invitation to ${leagueName ?? 'Floodlit'}`,
      paragraphs: [
        `${leagueName ?? 'Your league'} uses Floodlit for live scores, fixtures and your Member Pass. Your account is ready, and needs only a password.`,
      ],
      button: {
        label: 'Choose your password',
        url: passwordLinkTo(leagueAddress, 'app', { email, code: issued.code }),
      },
      notes: [
        `You'll sign in as ${email}.`,
        `The link works once, within a week. After that, open ${leagueAddress}/app/ and choose "First time here?".`,
      ],
      ifUnsent: issued.withdraw,
    };
  });
}

/** A mistyped address never got its invitation, so the corrected one counts as not yet invited. */
export async function forgetInvitationsToOldAddresses(changes: MemberChange[], { db }: Writing) {
  const ids = withNewAddress(changes);
  if (ids.length > 0) await db.delete(invitations).where(isAmong(invitations.memberId, ids));
}
