import { View } from 'react-native';
import { appVersion, CopyReportButton } from '@/shared/diagnostics';
import { Header, Screen } from '@/shared/frame';
import { Card, SectionHeading, Text } from '@/shared/ui';
import { refetchOpenReads } from '@/state';
import { AccountSummary, SignOutButton } from '@/features/account';
import { AlertSettings } from '@/features/alerts';
import { CalendarSettings } from '@/features/calendar';
import { EmailSettings } from '@/features/notices';
import { AccountPrivacy } from '@/features/privacy';

export function SettingsScreen() {
  return (
    <Screen header={<Header title="Settings" back />} onRefresh={refetchOpenReads}>
      <AlertSettings />
      <EmailSettings />
      <CalendarSettings />
      <View className="mt-2 gap-3">
        <SectionHeading title="Account" />
        <Card className="gap-3 p-3">
          <AccountSummary />
        </Card>
        <SignOutButton />
        <AccountPrivacy />
      </View>
      <View className="mt-2 gap-3">
        <SectionHeading title="Something not working?" />
        <Text variant="label" tone="secondary">
          The report lists what has failed since you opened Floodlit. It holds no personal data.
        </Text>
        <CopyReportButton />
        <Text variant="caption" tone="quiet" className="mt-1 text-center">
          Floodlit {appVersion()}
        </Text>
      </View>
    </Screen>
  );
}
