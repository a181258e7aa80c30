import type { Club } from '@floodlit/league/clubs';
import { PlayerLabel } from '@/shared/football';
import { Section, Sheet } from '@/shared/ui';
import type { Side } from './side';

/** A lineup that can no longer be changed. */
export function LineupSheet({ club, side, onClose }: { club: Club; side: Side; onClose: () => void }) {
  return (
    <Sheet title="Lineup" detail={club.name} onClose={onClose}>
      {Object.entries({ Starters: side.starters, Bench: side.bench }).map(([title, ids]) => (
        <Section key={title} title={title} detail={String(ids.length)}>
          <ul className="name-grid gap-3">
            {side.squad
              .filter(({ id }) => ids.includes(id))
              .map((player) => (
                <li key={player.id}>
                  <PlayerLabel player={player}>{player.gender === 'F' && ' · Woman'}</PlayerLabel>
                </li>
              ))}
          </ul>
        </Section>
      ))}
    </Sheet>
  );
}
