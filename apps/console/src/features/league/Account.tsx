import { Avatar, Button, ConfirmSheet, counted, Page, Section, TwoLines, useSheets } from '@/shared/ui';
import { api, useAdmin } from '@/state';
import { useUnsentEntries } from '@/features/desk';

export function Account() {
  const { admin } = useAdmin();
  const { sheet, open } = useSheets();
  const unsaved = useUnsentEntries().length;
  const askFirst = () =>
    open(ConfirmSheet, {
      title: 'Sign out?',
      children: `${counted(unsaved, 'entry', 'entries')} from the match desk never reached the server, and will be lost.`,
      action: 'Sign out',
      done: 'Signed out',
      onConfirm: api.signOut,
    });
  return (
    <Section title="Your account">
      <div className="card row flex-wrap py-4">
        <Avatar member={admin} />
        <TwoLines title={admin.name} detail={admin.email} />
        <Button small kind="danger" className="w-full sm:w-32" onClick={unsaved > 0 ? askFirst : api.signOut}>
          Sign out
        </Button>
      </div>
      {sheet}
    </Section>
  );
}

export const ScorerAccountPage = () => (
  <Page title="Account" detail="Scorer">
    <p className="text-secondary">
      You can record and correct whistles, stoppages, goals and cards, within a day of a match’s kick-off and
      until its result is signed. For anything else, ask the league admin.
    </p>
    <Account />
  </Page>
);
