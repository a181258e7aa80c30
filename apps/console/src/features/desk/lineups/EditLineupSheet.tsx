import { Position } from '@floodlit/league/accounts';
import type { Club } from '@floodlit/league/clubs';
import { deskRoutes, type SquadPlayer } from '@floodlit/league/desk';
import { matchRoutes, type Match } from '@floodlit/league/matches';
import {
  availabilityOf,
  countWomen,
  inboxRoutes,
  isEligible,
  LineupCorrection,
  quotaLabel,
  type Availability,
} from '@floodlit/league/team';
import { clsx } from 'clsx';
import { useFormikContext } from 'formik';
import { PlayerLabel } from '@/shared/football';
import { EditSheet, Select } from '@/shared/forms';
import { Effects, Pill } from '@/shared/ui';
import { api, fetchMatch, save } from '@/state';
import { correctionOf, sideOf, swapEffects, type Picks, type Place, type Side } from './side';

function PlayerRow({ player, isPlayed }: { player: SquadPlayer; isPlayed: boolean }) {
  const { values, setFieldValue, getFieldProps } = useFormikContext<Picks>();
  const { id, name } = player;
  const place = values.places[id];
  return (
    <div role="group" aria-label={name} className="flex flex-wrap items-center justify-end gap-1.5 py-2">
      <span className="flex min-w-[8rem] flex-1">
        <PlayerLabel player={{ ...player, position: values.positions[id] ?? null }}>
          {player.gender === 'F' && ' · Woman'}
          {player.hasLeft && ' · Has left'}
        </PlayerLabel>
      </span>
      <div className="flex gap-1.5">
        {isPlayed && (place !== 'out' || player.isNamed) && (
          <div className="well w-[5.5rem] pl-2.5">
            <Select aria-label="Position" options={Position.enum} {...getFieldProps(`positions.${id}`)} />
          </div>
        )}
        {Object.entries({ starter: 'Start', bench: 'Bench' }).map(([option, label]) => (
          <label
            key={option}
            className={clsx(
              'option min-w-14',
              option === 'bench' && place === option && '!border-cyan !bg-cyan/13 !text-cyan',
            )}
          >
            <input
              type="checkbox"
              checked={place === option}
              onChange={() => setFieldValue(`places.${id}`, place === option ? 'out' : option)}
            />
            {label}
          </label>
        ))}
      </div>
    </div>
  );
}

function Picker({ side, starters }: { side: Side; starters: string[] }) {
  const { squad, rules, isPlayed } = side;
  const women = countWomen(starters, squad);
  const isFull = starters.length === rules.startersCount;
  return (
    <>
      <div role="status" className="sticky top-0 z-10 -mb-2 flex flex-wrap gap-2 bg-card pb-2">
        <Pill tone={isFull ? 'green' : 'yellow'}>
          Starters {starters.length}/{rules.startersCount}
        </Pill>
        <Pill tone={women >= rules.minWomenOnPitch ? 'green' : 'yellow'}>{quotaLabel(women, rules)}</Pill>
      </div>
      {isPlayed && (
        <p className="text-sm text-secondary">
          Positions are for this match only. Appearances, clean sheets and fantasy points follow what you
          save.
        </p>
      )}
      <div className="-my-2 divide-y divide-raised">
        {squad.map((player) => (
          <PlayerRow key={player.id} player={player} isPlayed={isPlayed} />
        ))}
      </div>
      <div className="sticky bottom-0 rounded-xl bg-card empty:hidden">
        <Effects of={isFull ? swapEffects(side, starters) : []} />
      </div>
    </>
  );
}

interface Props {
  match: Match;
  club: Club;
  side: Side;
  availability: Availability[];
  onClose: () => void;
}

/** Enters a lineup for a club that sent none, or corrects one. */
export function EditLineupSheet({ match, club, side, availability, onClose }: Props) {
  const params = { id: match.id };
  const attendance = { availability, checkIns: [] };

  function placeOf(id: string, { lineup, starters, bench }: Side, mayBeNamed: boolean): Place {
    if (starters.includes(id)) return 'starter';
    const isExpected = mayBeNamed && (isEligible(attendance, id) || !availabilityOf(attendance, id));
    return (lineup ? bench.includes(id) : isExpected) ? 'bench' : 'out';
  }

  async function reload() {
    const [newer, squads, sheets] = await Promise.all([
      fetchMatch(match.id),
      api.call(deskRoutes.squads, { params }),
      api.call(matchRoutes.lineups, { params }),
    ]);
    return sideOf(newer, club.id, squads, sheets);
  }

  return (
    <EditSheet
      title={side.lineup ? 'Correct the lineup' : 'Pick the starters'}
      detail={club.name}
      action="Save lineup"
      done="Lineup saved"
      schema={LineupCorrection}
      record={side}
      watched={['starters', 'bench', 'positions']}
      reload={reload}
      toValues={(stored): Picks => ({
        places: Object.fromEntries(
          stored.squad.map(({ id, mayBeNamed }) => [id, placeOf(id, stored, mayBeNamed)]),
        ),
        positions: stored.positions,
      })}
      read={correctionOf}
      onSubmit={({ seen, ...body }) =>
        save(
          inboxRoutes.enterLineup,
          { params: { ...params, clubId: club.id }, body },
          `The lineup of ${club.name}`,
        )
      }
      onClose={onClose}
    >
      {(picks, stored) => <Picker side={stored} starters={correctionOf(picks, stored).starters} />}
    </EditSheet>
  );
}
