import { logger } from '@floodlit/client/log';
import { dayLabel } from '@floodlit/league/calendar';
import type { Notice, NoticeList } from '@floodlit/league/notices';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useNearDay } from '@/shared/football/ticking';
import { Header } from '@/shared/frame';
import { GroupRow, inGroups } from '@/shared/frame/groups';
import { ListScreen } from '@/shared/frame/ListScreen';
import { Button, EmptyState, IconButton, SectionHeading, Text } from '@/shared/ui';
import { RowsSkeleton } from '@/shared/ui/RowsSkeleton';
import { useOpenLink } from '@/shared/useOpenLink';
import { useLeague } from '@/state';
import { NoticeRow } from './NoticeRow';
import { OlderPinned } from './PinnedAnnouncements';
import { markRead, useNotices } from './useNotices';

function byDay(notices: Notice[], timeZone: string) {
  const days = notices.map(({ createdAt }) => dayLabel(createdAt, timeZone));
  return inGroups([...new Set(days)], (day) => notices.filter((_, place) => days[place] === day));
}

const DayHeading = ({ instant }: { instant: string }) => <SectionHeading title={useNearDay(instant)} />;

/** Keeps its height once all are read, so that the rows don't move under a finger. */
function UnreadLine({ notices, unread }: NoticeList) {
  if (notices.length === 0) return null;
  return (
    <View className="-my-2 min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="status" variant="label" weight="semibold" tone={unread > 0 ? 'lime' : 'secondary'}>
        {unread > 0 ? `${unread} unread` : 'Nothing unread'}
      </Text>
      {unread > 0 && <Button kind="link" label="Mark all as read" onPress={() => markRead(notices)} />}
    </View>
  );
}

export function NoticesScreen() {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const { timeZone } = useLeague();
  const read = useNotices();
  const rows = useMemo(() => byDay(read.data?.notices ?? [], timeZone), [read.data, timeZone]);
  const openSettings = () => navigation.navigate('Settings');

  function open(notice: Notice) {
    markRead([notice]);
    try {
      openLink(notice.link);
    } catch (error) {
      // A newer server may name a screen that this version lacks.
      logger.info("Opening a notice's link", error);
      navigation.navigate('Notice', { id: notice.id });
    }
  }

  return (
    <ListScreen
      header={
        <Header
          back
          title="Notices"
          aside={<IconButton icon="settings-outline" label="Alerts and e-mails" onPress={openSettings} />}
        />
      }
      above={
        read.data && (
          <>
            <OlderPinned />
            <UnreadLine {...read.data} />
          </>
        )
      }
      query={read}
      rowsOf={() => rows}
      keyOf={({ item }) => item.id}
      renderRow={({ item, ...place }) => (
        <GroupRow place={place} heading={<DayHeading instant={item.createdAt} />}>
          <NoticeRow notice={item} onPress={() => open(item)} />
        </GroupRow>
      )}
      skeleton={<RowsSkeleton rows={5} />}
      empty={
        <EmptyState
          icon="notifications-outline"
          title="No notices yet"
          message="League announcements, changes to your matches and team news will be here. For goals and cards, turn on alerts."
          action={<Button kind="secondary" label="Choose your alerts" onPress={openSettings} />}
        />
      }
    />
  );
}
