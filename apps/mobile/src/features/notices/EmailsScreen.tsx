import { permissionsOf } from '@floodlit/league/accounts';
import {
  CAPTAINS_KINDS,
  NOTICE_KIND_NAMES,
  NoticeKind,
  noticeRoutes,
  OPT_IN_KINDS,
} from '@floodlit/league/notices';
import { View } from 'react-native';
import { Header, Screen } from '@/shared/frame';
import { QueuedSwitches } from '@/shared/QueuedSwitches';
import { QueryView, SectionHeading, Text } from '@/shared/ui';
import { RowsSkeleton } from '@/shared/ui/RowsSkeleton';
import { queueWrite, useMember, useQueuedWrites, useRead } from '@/state';
import { NOTICE_LOOKS } from './looks';

const GROUPS = [
  {
    title: 'Your notices',
    kinds: NoticeKind.options.filter((kind) => ![...CAPTAINS_KINDS, ...OPT_IN_KINDS].includes(kind)),
    note: 'Turning one off stops only its e-mail. You’ll still find it under the bell on Home.',
  },
  { title: 'As captain', kinds: CAPTAINS_KINDS, isForCaptains: true },
  {
    title: 'Reminders',
    kinds: OPT_IN_KINDS,
    note: 'While this is off, you get neither the e-mail nor the notice.',
  },
];

const lookOf = (kind: NoticeKind) => ({ name: NOTICE_KIND_NAMES[kind], ...NOTICE_LOOKS[kind] });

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

export function EmailsScreen() {
  const { leadClub } = permissionsOf(useMember());
  const prefs = useRead(noticeRoutes.emailPrefs);
  const queued = useQueuedWrites(noticeRoutes.setEmailPrefs);
  return (
    <Screen header={<Header back title="E-mails" />} onRefresh={prefs.refetch}>
      <QueryView query={prefs} skeleton={<RowsSkeleton />}>
        {(saved) =>
          GROUPS.filter(({ isForCaptains }) => leadClub || !isForCaptains).map(({ title, kinds, note }) => (
            <View key={title} className="mb-2 gap-3">
              <SectionHeading title={title} />
              <QueuedSwitches kinds={kinds} lookOf={lookOf} saved={saved} queued={queued} onChoose={choose} />
              {note && (
                <Text variant="label" tone="secondary" className="px-1">
                  {note}
                </Text>
              )}
            </View>
          ))
        }
      </QueryView>
    </Screen>
  );
}
