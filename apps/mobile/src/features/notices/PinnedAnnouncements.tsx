import { noticeRoutes, type PinnedAnnouncement } from '@floodlit/league/notices';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useLastPassed } from '@/shared/football/ticking';
import { Card, Icon, SectionHeading, Text, Touchable } from '@/shared/ui';
import { IconTile } from '@/shared/ui/IconTile';
import { useRead } from '@/state';
import { NOTICE_LOOKS } from './looks';

/** The announcements that are still pinned, newest first. */
function usePinned() {
  const pinned = useRead(noticeRoutes.list).data?.pinned;
  const ends = useMemo(() => pinned?.map(({ pinnedUntil }) => Date.parse(pinnedUntil)) ?? [], [pinned]);
  const lastEnd = useLastPassed(ends);
  return pinned?.filter(({ pinnedUntil }) => Date.parse(pinnedUntil) > lastEnd) ?? [];
}

function PinnedCard({ announcements }: { announcements: PinnedAnnouncement[] }) {
  const navigation = useNavigation();
  return (
    <Card>
      {announcements.map(({ id, title, body }, place) => (
        <Touchable
          key={id}
          label={`Pinned announcement: ${title}`}
          onPress={() => navigation.navigate('Notice', { id })}
          className={clsx(
            'flex-row items-center gap-3 py-2.5 pl-3 pr-2',
            place > 0 && 'border-t border-raised',
          )}
        >
          <IconTile {...NOTICE_LOOKS.announcement} />
          <View className="flex-1">
            <Text weight="semibold" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {body.replace(/\s+/g, ' ')}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} tone="quiet" />
        </Touchable>
      ))}
    </Card>
  );
}

/** Home has room for one. */
export function NewestPinned() {
  const [newest] = usePinned();
  return newest && <PinnedCard announcements={[newest]} />;
}

/** Those that Home leaves out. A member who joined after an announcement has no notice of it. */
export function OlderPinned() {
  const older = usePinned().slice(1);
  if (older.length === 0) return null;
  return (
    <>
      <SectionHeading title="Also pinned" />
      <PinnedCard announcements={older} />
    </>
  );
}
