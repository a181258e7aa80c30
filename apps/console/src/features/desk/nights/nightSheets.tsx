import { dayLabel, timeLabel } from '@floodlit/league/calendar';
import { deskRoutes } from '@floodlit/league/desk';
import type { Match } from '@floodlit/league/matches';
import { instantAt } from '@floodlit/league/zoned';
import { useField } from 'formik';
import { CheckField, FormSheet, TextField } from '@/shared/forms';
import { Callout } from '@/shared/ui';
import { save, useArenaName, useSides, useTimeZone } from '@/state';
import { ReasonField } from '../match/ReasonField';

interface Props {
  day: string;
  matches: Match[];
  onClose: () => void;
}

function MatchChoice({ match }: { match: Match }) {
  const arenaName = useArenaName();
  return (
    <CheckField name="matchIds" value={match.id}>
      <span className="flex-1">
        <span className="block text-white">{useSides(match).title}</span>{' '}
        <span className="text-xs font-normal text-secondary">
          {timeLabel(match.scheduledKickoff, useTimeZone())} · {arenaName(match.arena)}
          {match.calledOff && ' · Postponed'}
        </span>
      </span>
    </CheckField>
  );
}

function MatchesField({ matches }: Pick<Props, 'matches'>) {
  const [, { error }] = useField('matchIds');
  return (
    <fieldset className="grid min-w-0 gap-2">
      <legend className="mb-2 text-sm font-semibold">Matches</legend>
      {error && <Callout>{error}</Callout>}
      {matches.map((match) => (
        <MatchChoice key={match.id} match={match} />
      ))}
    </fieldset>
  );
}

function NewDayField() {
  const timeZone = useTimeZone();
  const [{ value }] = useField<string>('date');
  // Said back in words, since the browser may put the month before the day.
  const noon = instantAt(`${value}T12:00`, timeZone);
  const typed = noon ? `${dayLabel(noon, timeZone)}. ` : '';
  return (
    <TextField
      name="date"
      type="date"
      label="New date"
      hint={`${typed}Each match keeps its time and arena.`}
      errorText="Choose the new date."
    />
  );
}

export const PostponeNightSheet = ({ day, matches, onClose }: Props) => (
  <FormSheet
    title="Postpone the night"
    detail={day}
    action="Postpone"
    done="Matches postponed"
    schema={deskRoutes.postponeNight.body}
    initial={{ reason: '', matchIds: matches.map(({ id }) => id) }}
    onSubmit={(body) => save(deskRoutes.postponeNight, { body }, 'Postponing the night')}
    onClose={onClose}
  >
    <ReasonField />
    <MatchesField matches={matches} />
  </FormSheet>
);

export function MoveNightSheet({ day, matches, onClose }: Props) {
  // A match postponed on its own has a reason of its own, so it isn't put back on unasked.
  const stillOn = matches.filter(({ calledOff }) => !calledOff);
  const chosen = stillOn.length > 0 ? stillOn : matches;
  return (
    <FormSheet
      title="Move the night"
      detail={day}
      action="Move"
      done="Matches moved"
      schema={deskRoutes.moveNight.body}
      initial={{ date: '', matchIds: chosen.map(({ id }) => id) }}
      onSubmit={(body) => save(deskRoutes.moveNight, { body }, 'Moving the night')}
      onClose={onClose}
    >
      <NewDayField />
      <MatchesField matches={matches} />
    </FormSheet>
  );
}
