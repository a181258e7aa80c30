import { NOTICE_KIND_NAMES, noticeRoutes, type EmailPrefs, type NoticeKind } from '@floodlit/league/notices';
import { QueuedSwitches } from '@/shared/QueuedSwitches';
import { queueWrite, useQueuedWrites, useRead } from '@/state';
import { NOTICE_LOOKS } from './looks';

const choose = (kind: NoticeKind, isOn: boolean) =>
  queueWrite(
    noticeRoutes.setEmailPrefs,
    { body: { [kind]: isOn } },
    {
      label: 'E-mail settings',
      refreshes: noticeRoutes.emailPrefs.follows,
      replaces: true,
      form: '/settings/emails',
    },
  );

interface Props {
  kinds: readonly NoticeKind[];
  saved: EmailPrefs;
  /** For a single switch, in place of its kind's name. */
  name?: string;
}

export function EmailSwitches({ name, ...switches }: Props) {
  return (
    <QueuedSwitches
      {...switches}
      lookOf={(kind) => ({ name: name ?? NOTICE_KIND_NAMES[kind], ...NOTICE_LOOKS[kind] })}
      queued={useQueuedWrites(noticeRoutes.setEmailPrefs)}
      onChoose={choose}
    />
  );
}

export function DeadlineReminderSwitch() {
  const saved = useRead(noticeRoutes.emailPrefs).data;
  return (
    saved && (
      <EmailSwitches kinds={['fantasyDeadline']} saved={saved} name="Remind me a day before deadlines" />
    )
  );
}
