import type { Member } from '@floodlit/league/accounts';
import { clubRoutes } from '@floodlit/league/clubs';
import { officeRoutes } from '@floodlit/league/office';
import { searchableName, wordMatcher } from '@floodlit/league/search';
import { useMemo, useState } from 'react';
import { IoPeopleOutline, IoSearchOutline } from 'react-icons/io5';
import { namesById, Select } from '@/shared/forms';
import { Avatar, counted, Empty, Loaded, MenuRow, Paged, Pill, RecordsPage, useSheets } from '@/shared/ui';
import { together, useAnswer, useClubs } from '@/state';
import { ImportLink } from '@/features/import';
import { ROLE_NAMES, STATUS_NAMES } from './labels';
import { MemberSheet } from './MemberSheet';

const STANDINGS = {
  '': 'Everyone',
  captain: 'Captains',
  vice: 'Vice-captains',
  admin: 'Admins',
  ...STATUS_NAMES,
};

export function MemberDetail({ member: { clubId, position, email } }: { member: Member }) {
  const { clubOf } = useClubs();
  return (
    <>
      {clubId && (
        <span className="block truncate">
          {clubOf(clubId).name} · {position}
        </span>
      )}
      <span className="block truncate text-xs">{email}</span>
    </>
  );
}

function Standing({ member: { status, role } }: { member: Member }) {
  if (status !== 'approved')
    return <Pill tone={status === 'pending' ? 'yellow' : 'redText'}>{STATUS_NAMES[status]}</Pill>;
  return role !== 'member' && <Pill tone={role === 'admin' ? 'cyan' : 'lime'}>{ROLE_NAMES[role]}</Pill>;
}

function MemberList({ members, onOpen }: { members: Member[]; onOpen: (member: Member) => void }) {
  const { clubs } = useClubs();
  const [search, setSearch] = useState('');
  const [clubId, setClubId] = useState('');
  const [standing, setStanding] = useState('');
  const texts = useMemo(
    () => members.map(({ name, email, memberNo }) => searchableName(`${name} ${email} ${memberNo}`)),
    [members],
  );
  const matches = wordMatcher(search);
  const found = members.filter(
    (member, index) =>
      matches(texts[index] ?? '') &&
      ['', member.clubId].includes(clubId) &&
      ['', member.role, member.status].includes(standing),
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
            options={STANDINGS}
            value={standing}
            onChange={({ target }) => setStanding(target.value)}
          />
        </div>
      </div>
      {found.length === 0 ? (
        <Empty icon={IoSearchOutline} title="Nobody found">
          Try fewer letters, or other filters.
        </Empty>
      ) : (
        <Paged key={[search, clubId, standing].join()} items={found} step={50}>
          {(member) => (
            <MenuRow
              key={member.id}
              lead={<Avatar member={member} />}
              title={
                <span className="flex flex-wrap items-center gap-x-2">
                  {member.name} <Standing member={member} />
                </span>
              }
              detail={<MemberDetail member={member} />}
              onClick={() => onOpen(member)}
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
  const answer = together(useAnswer(officeRoutes.members), useAnswer(clubRoutes.list));
  const { sheet, open } = useSheets();
  return (
    <RecordsPage
      title="Members"
      detail={answer.data && counted(answer.data.members.length, 'account')}
      add={{ label: 'Add a member', onClick: () => open(MemberSheet, {}) }}
    >
      <Loaded answer={answer}>
        {({ members }) => <MemberList members={members} onOpen={(member) => open(MemberSheet, { member })} />}
      </Loaded>
      {sheet}
    </RecordsPage>
  );
}
