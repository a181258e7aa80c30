import type { Player } from '@floodlit/league/accounts';
import { isGoal, playerClubOf, type Match, type MatchEvent, type Snapshot } from '@floodlit/league/matches';
import { INCIDENT_NAMES } from '@floodlit/client/wording';
import { eventRowsOf } from '@floodlit/league/timeline';
import { IncidentIcon, PlayerLabel } from '@/shared/football';
import { Loaded } from '@/shared/ui';
import { useSquad } from './squads';

interface Props {
  match: Match | Snapshot;
  /** Says whose players to offer. The player whom it already names is left out. */
  event: Pick<MatchEvent, 'type' | 'clubId'> & { playerId?: string | null };
  onPick: (playerId: string) => void;
}

/** One tap picks a player. Each tile shows the card that its player already has. */
export function PlayerTiles({ match, event, onPick }: Props) {
  const cards = 'events' in match ? eventRowsOf(match).filter((row) => !isGoal(row.event)) : [];

  function tile(player: Player) {
    const card = cards.findLast((row) => row.event.playerId === player.id)?.incident;
    return (
      <button
        key={player.id}
        type="button"
        className="flex min-h-13 items-center gap-1 rounded-xl bg-raised px-3 py-1.5"
        onClick={() => onPick(player.id)}
      >
        <PlayerLabel player={player} />
        {card && (
          <span role="img" aria-label={INCIDENT_NAMES[card]}>
            <IncidentIcon incident={card} size={16} />
          </span>
        )}
      </button>
    );
  }

  const group = (title: string, players: Player[]) =>
    players.length > 0 && (
      <div className="name-grid gap-2">
        <h3 className="col-span-full text-xs font-semibold text-secondary">{title}</h3>
        {players.filter(({ id }) => id !== event.playerId).map(tile)}
      </div>
    );

  return (
    <Loaded answer={useSquad(match.id, playerClubOf(match, event))}>
      {({ named, others }) => (
        <>
          {group('In this match', named)}
          {group(named.length > 0 ? 'Rest of the squad' : 'Squad', others)}
          {named.length + others.length === 0 && (
            <p className="text-secondary">
              This club has no approved players yet. Add them under League, in Members.
            </p>
          )}
        </>
      )}
    </Loaded>
  );
}
