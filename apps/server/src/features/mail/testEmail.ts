import type { Context } from '../../context';
import type { EmailKind } from '../../records/members/emails';

export const TEST_EMAIL: EmailKind = {
  name: 'test e-mail',
  label: 'Test',
  isUrgent: true,
  keyOf: ({ memberId }) => memberId,
};

export const composeTestEmails = ({ emails }: Context) =>
  emails.compose(TEST_EMAIL, async ({ leagueAddress }) => ({
    subject: 'A test from Floodlit',
    paragraphs: ["This is the test that you asked for. The league's e-mail works."],
    button: leagueAddress ? { label: 'Open Floodlit', url: `${leagueAddress}/app/` } : undefined,
  }));
