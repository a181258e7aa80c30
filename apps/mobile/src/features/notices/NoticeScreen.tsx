import { timeLabel } from '@floodlit/league/calendar';
import { noticeRoutes, type Notice, type NoticeKind } from '@floodlit/league/notices';
import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { useNearDay } from '@/shared/football/ticking';
import { Header, Screen } from '@/shared/frame';
import type { ScreenProps } from '@/shared/routing';
import { Card, EmptyState, QueryView, Skeleton, Text } from '@/shared/ui';
import { IconTile } from '@/shared/ui/IconTile';
import { Name } from '@/shared/ui/Name';
import { useHasPainted } from '@/shared/useHasPainted';
import { useLeague } from '@/state';
import { LinkedText } from './LinkedText';
import { NOTICE_LOOKS } from './looks';
import { markRead, useNotices } from './useNotices';

const skeleton = (
  <Card className="gap-4 p-4">
    <Skeleton className="h-10 w-44" />
    <Skeleton className="h-6 w-4/5" />
    <Skeleton className="h-32" />
  </Card>
);

const gone = (
  <EmptyState
    icon="megaphone-outline"
    tone="secondary"
    title="No longer here"
    message="The league may have withdrawn this announcement, or sent it to someone else."
  />
);

type Words = Pick<Notice, 'title' | 'body' | 'createdAt'> & { kind?: NoticeKind };

function InFull({ kind = 'announcement', title, body, createdAt }: Words) {
  const { name, timeZone } = useLeague();
  const day = useNearDay(createdAt);
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile {...NOTICE_LOOKS[kind]} />
        <View className="flex-1">
          <Name variant="label" weight="semibold">
            {name ?? 'The league'}
          </Name>
          <Text variant="caption" tone="secondary">
            {day} · {timeLabel(createdAt, timeZone)}
          </Text>
        </View>
      </View>
      <Name role="heading" aria-level={2} variant="figure">
        {title}
      </Name>
      <LinkedText text={body} />
    </Card>
  );
}

/** An announcement in full. */
export function NoticeScreen({ route }: ScreenProps<'Notice'>) {
  const read = useNotices();
  const isWanted = ({ id }: { id: string }) => id === route.params.id.toLowerCase();
  const notice = read.data?.notices.find(isWanted);
  const onShown = useEffectEvent(() => notice && markRead([notice]));
  useEffect(() => onShown(), [notice?.id]);

  // An e-mail's link is often newer than the list on the disk, so only a fresh list can say that it has gone.
  const isFetching = useIsFetching({ queryKey: [noticeRoutes.list.path] }) > 0;
  const isFresh = useHasPainted() && !isFetching && !read.error;
  const data = notice ?? read.data?.pinned.find(isWanted) ?? (isFresh ? null : undefined);
  return (
    <Screen header={<Header back compact title="Notice" />} onRefresh={read.refetch}>
      <QueryView query={{ ...read, data }} skeleton={skeleton}>
        {(words) => (words ? <InFull {...words} /> : gone)}
      </QueryView>
    </Screen>
  );
}
