import { permissionsOf } from '@floodlit/league/accounts';
import { CAPTAINS_KINDS, NoticeKind, noticeRoutes, OPT_IN_KINDS } from '@floodlit/league/notices';
import { View } from 'react-native';
import { Header, Screen } from '@/shared/frame';
import { QueryView, SectionHeading, Text } from '@/shared/ui';
import { RowsSkeleton } from '@/shared/ui/RowsSkeleton';
import { useMember, useRead } from '@/state';
import { EmailSwitches } from './EmailSwitches';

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

export function EmailsScreen() {
  const { leadClub } = permissionsOf(useMember());
  const prefs = useRead(noticeRoutes.emailPrefs);
  return (
    <Screen header={<Header back title="E-mails" />} onRefresh={prefs.refetch}>
      <QueryView query={prefs} skeleton={<RowsSkeleton />}>
        {(saved) =>
          GROUPS.filter(({ isForCaptains }) => leadClub || !isForCaptains).map(({ title, kinds, note }) => (
            <View key={title} className="mb-2 gap-3">
              <SectionHeading title={title} />
              <EmailSwitches kinds={kinds} saved={saved} />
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
