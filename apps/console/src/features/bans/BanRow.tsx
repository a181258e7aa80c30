import type { Member } from '@floodlit/league/accounts';
import type { Ban } from '@floodlit/league/bans';
import { dayLabel } from '@floodlit/league/calendar';
import { compact } from 'es-toolkit';
import { Avatar, counted, MenuRow, Pill, type OpenSheet } from '@/shared/ui';
import { useClubs, useTimeZone } from '@/state';
import { BanSheet } from './BanSheet';

const CAUSES = { sending_off: 'Sent off', yellows: 'Yellow cards', admin: 'Banned' };

export function BanRow({ ban, member, open }: { ban: Ban; member: Member; open: OpenSheet }) {
  const { clubOf } = useClubs();
  const cause = `${CAUSES[ban.cause]} ${dayLabel(ban.startsAt, useTimeZone(), 'd MMM yyyy')}`;
  const club = member.clubId && clubOf(member.clubId).shortName;
  return (
    <MenuRow
      lead={<Avatar member={member} />}
      title={member.name}
      detail={compact([club, cause, counted(ban.matchCount, 'match', 'matches'), ban.reason]).join(' · ')}
      trail={
        ban.matchesLeft > 0 ? (
          <Pill tone="redText">{ban.matchesLeft} left</Pill>
        ) : (
          <Pill>{ban.isLifted ? 'Lifted' : 'Served'}</Pill>
        )
      }
      onClick={() => open(BanSheet, { ban, member })}
    />
  );
}
