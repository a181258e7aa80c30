import { dayLabel } from '@floodlit/league/calendar';
import type { Duties } from '@floodlit/league/team';
import { useOpen } from '@/shared/football';
import { Avatar, Card, SectionHeading } from '@/shared/ui';
import { ListRow } from '@/shared/ui/ListRow';
import { useLeague } from '@/state';

export function Departures({ departures }: Pick<Duties, 'departures'>) {
  const { timeZone } = useLeague();
  const open = useOpen();
  if (departures.length === 0) return null;
  return (
    <>
      <SectionHeading title="Left the squad" aside="Last two weeks" />
      <Card>
        {departures.map(({ memberId, name, at }, index) => (
          <ListRow
            key={memberId + at}
            divided={index > 0}
            leading={<Avatar name={name} />}
            title={name}
            detail={`Left on ${dayLabel(at, timeZone)}`}
            label={`${name}, left on ${dayLabel(at, timeZone)}`}
            onPress={() => open.player(memberId)}
          />
        ))}
      </Card>
    </>
  );
}
