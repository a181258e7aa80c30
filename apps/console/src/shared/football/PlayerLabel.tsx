import { colors } from '@floodlit/client/theme';
import { POSITIONS } from '@floodlit/client/wording';
import type { Member } from '@floodlit/league/accounts';
import type { ReactNode } from 'react';

/** A name over a shirt number, a position and any children. */
export function PlayerLabel({
  player: { name, position, shirtNumber },
  children,
}: {
  player: Pick<Member, 'name' | 'position' | 'shirtNumber'>;
  children?: ReactNode;
}) {
  return (
    <span className="flex-1 text-left">
      <span className="block text-sm/tight font-semibold text-white">{name}</span>{' '}
      <span className="block text-xs font-semibold text-secondary">
        {shirtNumber && <span className="text-sm/4 font-bold tabular-nums text-white">#{shirtNumber} </span>}
        {position && <span style={{ color: colors[POSITIONS[position].tone] }}>{position}</span>}
        {children}
      </span>
    </span>
  );
}
