import { Position } from '@floodlit/league/accounts';
import { slotPositions, type Lineup } from '@floodlit/league/matches';
import { nameAmong, slotsOf, type Dugout, type Slots } from '@floodlit/league/team';
import { useOpponents } from '@/shared/football';
import { ShareTextButton } from '@/shared/ShareTextButton';
import { useArenaName } from '@/state';
import { serverUrl } from '@/state/server';
import type { DugoutProps } from '../dugoutScreen';
import { useFixtureWords } from '../useFixtureWords';

/** A line for each line of the pitch, from the goal outward, and one for the bench. */
function linesOf(lineup: Lineup, { players }: Dugout) {
  const slots = slotsOf(lineup);
  const positions = slotPositions(slots.length);
  function line(title: string, ids: Slots) {
    const names = ids.flatMap((id) => (id ? nameAmong(players, id) : []));
    return names.length > 0 ? [`${title}: ${names.join(', ')}`] : [];
  }
  const standingAt = (position: Position) => slots.filter((_, slot) => positions[slot] === position);
  return [
    ...Position.options.flatMap((position) => line(position, standingAt(position))),
    ...line('Bench', lineup.bench),
  ];
}

export function ShareLineup({ match, dugout }: DugoutProps) {
  const { home, away } = useOpponents(match);
  const { when } = useFixtureWords(match);
  const arenaName = useArenaName();
  const { lineup } = dugout;
  if (!lineup) return null;
  const text = () =>
    [
      `${home.name} v ${away.name}\n${when} · ${arenaName(match.arena)}`,
      linesOf(lineup, dugout).join('\n'),
      `${serverUrl}/app/match/${match.id}`,
    ].join('\n\n');
  return <ShareTextButton label="Share the lineup" text={text} />;
}
