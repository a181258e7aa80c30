import { Position, type Player } from '@floodlit/league/accounts';
import { clubRoutes, type Club } from '@floodlit/league/clubs';
import type { Lineup, Match } from '@floodlit/league/matches';
import {
  availabilityOf,
  countWomen,
  inboxRoutes,
  isEligible,
  lineupProblem,
  quotaLabel,
  Selection,
  selectionOf,
} from '@floodlit/league/team';
import { Field, useFormikContext } from 'formik';
import { IoCheckmarkCircle, IoEllipseOutline } from 'react-icons/io5';
import { PlayerLabel } from '@/shared/football';
import { FormSheet } from '@/shared/forms';
import { Loaded, Pill, Section, Sheet } from '@/shared/ui';
import { save, together, useAdmin, useAnswer } from '@/state';

interface Props {
  club: Club;
  onClose: () => void;
}

/** From the goal outward, which is the order in which the app fills its pitch. */
const byPosition = (players: Player[]) =>
  Position.options.flatMap((line) => players.filter(({ position }) => position === line));

const Named = ({ player }: { player: Player }) => (
  <PlayerLabel player={player}>{player.gender === 'F' && ' · Woman'}</PlayerLabel>
);

export function LineupSheet({
  club,
  lineup,
  players,
  onClose,
}: Props & { lineup: Lineup; players: Player[] }) {
  return (
    <Sheet title="Lineup" detail={club.name} onClose={onClose}>
      {Object.entries({ Starters: lineup.starters, Bench: lineup.bench }).map(([title, ids]) => (
        <Section key={title} title={title} detail={String(ids.length)}>
          <ul className="name-grid gap-3">
            {byPosition(players.filter(({ id }) => ids.includes(id))).map((player) => (
              <li key={player.id}>
                <Named player={player} />
              </li>
            ))}
          </ul>
        </Section>
      ))}
    </Sheet>
  );
}

function StarterPicker({ squad }: { squad: Player[] }) {
  const { league } = useAdmin();
  const { starters } = useFormikContext<Selection>().values;
  const women = countWomen(starters, squad);
  return (
    <>
      <div role="status" className="sticky top-0 z-10 -mb-2 flex flex-wrap gap-2 bg-card pb-2">
        <Pill tone={starters.length === league.startersCount ? 'green' : 'yellow'}>
          Starters {starters.length}/{league.startersCount}
        </Pill>
        <Pill tone={women >= league.minWomenOnPitch ? 'green' : 'yellow'}>{quotaLabel(women, league)}</Pill>
      </div>
      <div role="group" aria-label="Starters" className="name-grid gap-2">
        {squad.map((player) => {
          const Tick = starters.includes(player.id) ? IoCheckmarkCircle : IoEllipseOutline;
          return (
            <label key={player.id} className="option py-2 pl-3">
              <Field type="checkbox" name="starters" value={player.id} />
              <Named player={player} />
              <Tick aria-hidden size={20} className="shrink-0" />
            </label>
          );
        })}
      </div>
    </>
  );
}

export function EnterLineupSheet({ club, match, onClose }: Props & { match: Match }) {
  const { league } = useAdmin();
  const answer = useAnswer(clubRoutes.one, { params: { id: club.id } });
  const squad = byPosition(answer.data?.squad ?? []);
  const marked = useAnswer(inboxRoutes.availability, { params: { id: match.id } });
  const attendance = { availability: marked.data?.players ?? [], checkIns: [] };
  const expected = squad.filter(({ id }) => isEligible(attendance, id) || !availabilityOf(attendance, id));

  function enter(body: Selection) {
    const problem = lineupProblem(body, squad, league);
    if (problem) throw new Error(problem.message);
    return save(inboxRoutes.enterLineup, { params: { id: match.id, clubId: club.id }, body });
  }

  return (
    <FormSheet
      title="Pick the starters"
      detail={club.name}
      action="Save lineup"
      done="Lineup saved"
      schema={Selection}
      initial={{ starters: [] as string[] }}
      read={({ starters }) =>
        selectionOf(
          squad.map(({ id }) => id).filter((id) => starters.includes(id)),
          expected,
        )
      }
      onSubmit={enter}
      onClose={onClose}
    >
      <Loaded answer={together(answer, marked)}>{() => <StarterPicker squad={squad} />}</Loaded>
      <p className="text-xs text-secondary">
        The rest go on the bench, unless they are marked injured or not coming. You can enter a lineup only
        once.
      </p>
    </FormSheet>
  );
}
