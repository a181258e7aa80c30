import { Position } from '@floodlit/league/accounts';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { IoArrowDown, IoArrowUp } from 'react-icons/io5';
import { Avatar, usePaged, type OpenSheet } from '@/shared/ui';
import { useClubs, useSeason, useTimeZone } from '@/state';
import { BulkBar } from './BulkBar';
import { Standing } from './MemberDetail';
import { MemberMenu } from './MemberMenu';
import { invitedLabel, type ListedMember } from './newcomers';

interface Column {
  label: string;
  sortKey: (member: ListedMember) => string;
  /** The sort key, unless given. */
  cell?: (member: ListedMember) => ReactNode;
}

const { compare } = new Intl.Collator('en-GB', { numeric: true });

/** Those who need a decision come first, and plain members last. */
const standingRank = ({ status, role, grants }: ListedMember) =>
  [
    status === 'pending',
    status === 'rejected',
    role === 'captain',
    role === 'vice',
    grants.admin,
    grants.scorer,
    true,
  ].indexOf(true);

function useColumns(open: OpenSheet): [Column, ...Column[]] {
  const { clubOf } = useClubs();
  const timeZone = useTimeZone();
  return [
    {
      label: 'Name',
      sortKey: ({ name }) => name,
      cell: (member) => (
        <button
          type="button"
          className="flex min-h-13 w-full items-center gap-3 py-1 text-left"
          onClick={() => open(MemberMenu, { member, open })}
        >
          <Avatar member={member} size={32} />
          <span>
            <span className="block font-semibold text-white">{member.name}</span>
            <span className="line-clamp-1 text-xs">{member.email}</span>
          </span>
        </button>
      ),
    },
    { label: 'Club', sortKey: ({ clubId }) => (clubId ? clubOf(clubId).name : 'Not registered') },
    {
      label: 'Position',
      sortKey: ({ position, shirtNumber }) =>
        `${position && Position.options.indexOf(position)} ${shirtNumber}`,
      cell: ({ position, shirtNumber }) => (shirtNumber ? `${position} · #${shirtNumber}` : position),
    },
    { label: 'Number', sortKey: ({ memberNo }) => memberNo },
    {
      label: 'Standing',
      sortKey: (member) => String(standingRank(member)),
      cell: (member) => (
        <span className="flex flex-wrap gap-1">
          <Standing member={member} />
        </span>
      ),
    },
    {
      label: 'Sign-in',
      sortKey: ({ newcomer }) => (newcomer ? (newcomer.invitedAt ?? '') : 'Signed in'),
      cell: ({ newcomer }) =>
        newcomer ? invitedLabel(newcomer, timeZone) : <span className="text-green">Signed in</span>,
    },
  ];
}

const Tick = ({ isMixed = false, ...input }: ComponentProps<'input'> & { isMixed?: boolean }) => (
  <label className="grid size-11 cursor-pointer place-items-center">
    <input
      type="checkbox"
      className="size-4 cursor-pointer accent-lime"
      ref={(box) => {
        if (box) box.indeterminate = isMixed;
      }}
      {...input}
    />
  </label>
);

interface Props {
  members: ListedMember[];
  /** Those who pass the search and filters. */
  found: ListedMember[];
  open: OpenSheet;
}

/** A selection outlasts a search, so that it can be gathered from several. */
export function MemberTable({ members, found, open }: Props) {
  const canSelect = useSeason().state !== 'closed';
  const columns = useColumns(open);
  const [order, setOrder] = useState({ label: 'Name', sign: 1 });
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const { sortKey } = columns.find(({ label }) => label === order.label) ?? columns[0];
  const sorted = found
    .map((member) => ({ member, key: sortKey(member) }))
    .sort((a, b) => order.sign * compare(a.key, b.key));
  const { shown, more } = usePaged(sorted, 100);
  const isSelected = ({ id }: ListedMember) => selectedIds.has(id);
  const isAllSelected = found.every(isSelected);
  const [direction, Arrow] =
    order.sign > 0 ? (['ascending', IoArrowUp] as const) : (['descending', IoArrowDown] as const);

  function select(chosen: ListedMember[], isOn: boolean) {
    const ids = new Set(selectedIds);
    for (const { id } of chosen) ids[isOn ? 'add' : 'delete'](id);
    setSelectedIds(ids);
  }

  if (found.length === 0) return null;
  return (
    <>
      <div className="card overflow-x-auto">
        <table aria-label="Members" className="w-full text-left text-sm text-secondary">
          <thead>
            <tr>
              {canSelect && (
                <td className="w-11">
                  <Tick
                    aria-label={`Select all ${found.length}`}
                    checked={isAllSelected}
                    isMixed={!isAllSelected && found.some(isSelected)}
                    onChange={({ target }) => select(found, target.checked)}
                  />
                </td>
              )}
              {columns.map(({ label }) => (
                <th
                  key={label}
                  scope="col"
                  aria-sort={label === order.label ? direction : undefined}
                  className="group p-0 aria-[sort]:text-lime"
                >
                  <button
                    type="button"
                    data-repeats
                    className="flex min-h-11 w-full items-center gap-1 whitespace-nowrap px-2 font-semibold"
                    onClick={() => setOrder({ label, sign: label === order.label ? -order.sign : 1 })}
                  >
                    {label}
                    <Arrow aria-hidden className="invisible group-aria-[sort]:visible" />
                  </button>
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {shown.map(({ member }) => (
              <tr
                key={member.id}
                className="border-t border-raised hover:bg-raised/50 has-[:checked]:bg-raised/50"
              >
                {canSelect && (
                  <td>
                    <Tick
                      aria-label={`Select ${member.name}`}
                      checked={isSelected(member)}
                      onChange={({ target }) => select([member], target.checked)}
                    />
                  </td>
                )}
                {columns.map(({ label, cell, sortKey: text }, index) => (
                  <td key={label} className={index > 1 ? 'whitespace-nowrap px-2' : 'px-2'}>
                    {(cell ?? text)(member)}
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
      {more}
      {canSelect && (
        <BulkBar
          selected={members.filter(isSelected)}
          onClear={() => setSelectedIds(new Set())}
          open={open}
        />
      )}
    </>
  );
}
