import { useAction } from '@floodlit/hooks/writes';
import { useState } from 'react';
import { View } from 'react-native';
import { Header, Screen } from '@/shared/frame';
import { Button, Card, EmptyState, Callout, Pill, Text, Wordmark } from '@/shared/ui';
import { account, useMember } from '@/state';
import { AccountPrivacy } from '@/features/privacy';
import { Identity } from './Identity';
import { JoinNote } from './JoinNote';
import { SignOutButton } from './SignOutButton';

const PENDING = {
  icon: 'hourglass-outline',
  tone: 'yellow',
  title: 'Waiting for approval',
  message: "The league hasn't approved your account yet. Once it has, the season opens here.",
  status: 'Pending',
  unchanged: 'Checked: no change yet.',
} as const;

const REJECTED = {
  icon: 'close-circle-outline',
  tone: 'redText',
  title: 'Account not approved',
  message: 'The league has turned this account down. If that seems wrong, contact the league admin.',
  status: 'Rejected',
  unchanged: 'Checked: the decision stands.',
} as const;

const UNREGISTERED = {
  icon: 'refresh-circle-outline',
  tone: 'cyan',
  title: 'Time to renew',
  message:
    "You aren't registered for this season. Once you have renewed, the season and your Pass open here.",
  status: 'Not registered',
  unchanged: 'Checked: no change yet.',
} as const;

const NEWS = { pending: PENDING, rejected: REJECTED, approved: UNREGISTERED };

export function PendingScreen() {
  const member = useMember();
  const { status, unchanged, ...news } = NEWS[member.status];
  const [statusBefore, setStatusBefore] = useState(member.status);
  const recheck = useAction(() => {
    setStatusBefore(member.status);
    return account.recheck();
  });
  const isUnchanged = recheck.done && member.status === statusBefore;

  return (
    <Screen
      header={<Header title={<Wordmark />} />}
      onRefresh={recheck.run}
      footer={
        <>
          {recheck.failure ? <Callout message={recheck.failure} /> : null}
          {isUnchanged && <Callout tone="secondary" icon="time-outline" message={unchanged} />}
          <Button icon="refresh-outline" label="Refresh" busy={recheck.busy} onPress={recheck.run} />
          <SignOutButton />
        </>
      }
    >
      <View className="grow justify-center gap-4">
        <EmptyState {...news} />
        <Card className="-mt-4 gap-4 p-4">
          <Identity />
          <View className="flex-row items-center justify-between border-t border-raised pt-4">
            <Text variant="label" tone="secondary">
              Membership
            </Text>
            <Pill label={status} tone={news.tone} />
          </View>
        </Card>
        <JoinNote
          lead={`${member.status === 'approved' ? 'Renewing' : 'Joining'} and paying for a season happen on the`}
        />
      </View>
      <AccountPrivacy />
    </Screen>
  );
}
