import { searchableName, wordMatcher } from '@floodlit/league/search';
import { mapValues } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { IoMailOutline, IoPeopleOutline, IoSearchOutline } from 'react-icons/io5';
import { namesById, Select } from '@/shared/forms';
import {
  Avatar,
  Button,
  type OpenSheet,
  counted,
  Empty,
  Loaded,
  MenuRow,
  Paged,
  RecordsPage,
  useSheets,
} from '@/shared/ui';
import { useClubs, useSeason } from '@/state';
import { ImportLink } from '@/features/import';
import { InviteSheet } from '@/features/invitations';
import { MemberDetail, Standing } from './MemberDetail';
import { MemberMenu } from './MemberMenu';
import { MemberSheet } from './MemberSheet';
import { MemberTable } from './MemberTable';
import { useListedMembers, type ListedMember } from './newcomers';
import { useIsWide } from './useIsWide';

const STANDINGS: Record<string, (member: ListedMember) => boolean> = {
  Everyone: () => true,
  Registered: ({ clubId }) => clubId !== null,
  'Not registered': ({ clubId }) => clubId === null,
  'Never signed in': ({ newcomer }) => newcomer !== undefined,
  Captains: ({ role }) => role === 'captain',
  'Vice-captains': ({ role }) => role === 'vice',
  Admins: ({ grants }) => grants.admin,
  Scorers: ({ grants }) => grants.scorer,
  Approved: ({ status }) => status === 'approved',
  Pending: ({ status }) => status === 'pending',
  Rejected: ({ status }) => status === 'rejected',
};

function MemberList({ members, open }: { members: ListedMember[]; open: OpenSheet }) {
  const isWide = useIsWide();
  const { clubs } = useClubs();
  const [search, setSearch] = useState('');
  const [clubId, setClubId] = useState('');
  const [standing, setStanding] = useState('Everyone');
  const texts = useMemo(
    () => members.map(({ name, email, memberNo }) => searchableName(`${name} ${email} ${memberNo}`)),
    [members],
  );
  const matches = wordMatcher(search);
  const found = members.filter(
    (member, index) =>
      matches(texts[index] ?? '') && ['', member.clubId].includes(clubId) && STANDINGS[standing]?.(member),
  );

  return (
    <>
      <div role="search" className="grid grid-cols-2 gap-2 sm:grid-cols-4">
        <div className="well col-span-2">
          <IoSearchOutline aria-hidden size={20} />
          <input
            type="search"
            aria-label="Search members"
            placeholder="Name, e-mail or number"
            value={search}
            onChange={({ target }) => setSearch(target.value)}
          />
        </div>
        <div className="well">
          <Select
            aria-label="Filter by club"
            options={{ '': 'All clubs', ...namesById(clubs) }}
            value={clubId}
            onChange={({ target }) => setClubId(target.value)}
          />
        </div>
        <div className="well">
          <Select
            aria-label="Filter by role or status"
            options={mapValues(STANDINGS, (_test, label) => label)}
            value={standing}
            onChange={({ target }) => setStanding(target.value)}
          />
        </div>
      </div>
      {found.length === 0 && (
        <Empty icon={IoSearchOutline} title="Nobody found">
          Try fewer letters, or other filters.
        </Empty>
      )}
      {isWide && <MemberTable members={members} found={found} open={open} />}
      {!isWide && found.length > 0 && standing === 'Never signed in' && (
        <Button
          kind="secondary"
          icon={IoMailOutline}
          onClick={() => open(InviteSheet, { memberIds: found.map(({ id }) => id) })}
        >
          Invite {counted(found.length, 'member')}
        </Button>
      )}
      {!isWide && found.length > 0 && (
        <Paged key={[search, clubId, standing].join()} items={found} step={50}>
          {(member) => (
            <MenuRow
              key={member.id}
              lead={<Avatar member={member} />}
              title={
                <span className="flex flex-wrap items-center gap-x-2">
                  <span className="line-clamp-2">{member.name}</span> <Standing member={member} />
                </span>
              }
              detail={<MemberDetail member={member} />}
              onClick={() => open(MemberMenu, { member, open })}
            />
          )}
        </Paged>
      )}
      {members.every((member) => !member.clubId) && (
        <Empty
          icon={IoPeopleOutline}
          title="No players yet"
          action={<ImportLink kind={clubs.length > 0 ? 'members' : 'clubs'} />}
        >
          Once the clubs are in, add players one by one or import them from a spreadsheet.
        </Empty>
      )}
    </>
  );
}

export function MembersPage() {
  const { data, error } = useListedMembers();
  const isClosed = useSeason().state === 'closed';
  const members = isClosed ? data?.filter(({ clubId }) => clubId) : data;
  const { sheet, open } = useSheets();
  return (
    <RecordsPage
      wide
      title="Members"
      detail={members && counted(members.length, isClosed ? 'player' : 'account')}
      add={{ label: 'Add a member', onClick: () => open(MemberSheet, {}) }}
    >
      <Loaded answer={{ data: members, error }}>
        {(listed) => <MemberList members={listed} open={open} />}
      </Loaded>
      {sheet}
    </RecordsPage>
  );
}
