import { useAction } from '@floodlit/hooks/writes';
import { dayLabel } from '@floodlit/league/calendar';
import { scheduleRoutes, type Schedule, type ScheduleEntry } from '@floodlit/league/schedule';
import { compact } from 'es-toolkit';
import { IoOptionsOutline, IoShuffle } from 'react-icons/io5';
import { Redirect } from 'wouter';
import { Button, counted, Effects, Callout, SaveStatus, toast } from '@/shared/ui';
import { feed, save, useSeason, useTimeZone } from '@/state';
import { FairnessGrid } from './FairnessGrid';
import { Programme } from './Programme';

export interface Previewed extends Schedule {
  entry: ScheduleEntry;
}

interface Props extends Previewed {
  onShuffle: () => Promise<void>;
  onEdit: () => void;
}

export function Preview({ entry, matches, replaced, digest, onShuffle, onEdit }: Props) {
  const timeZone = useTimeZone();
  const { query } = useSeason();
  const saving = useAction(async () => {
    await save(scheduleRoutes.generate, { query, body: { ...entry, digest } }, 'The generated fixtures');
    toast('Fixtures saved');
  });
  const shuffle = useAction(() => {
    saving.reset();
    return onShuffle();
  });
  if (saving.done) return <Redirect to="/matches?week=1" replace />;

  const total = counted(matches.length, 'match', 'matches');
  const ends = compact([matches[0], matches.at(-1)]).map(({ scheduledKickoff }) => scheduledKickoff);
  return (
    <>
      <div className="card grid items-center gap-3 p-4 md:grid-cols-2">
        <div>
          <h2 className="text-xl font-extrabold">{total}, not saved yet</h2>
          <p className="text-sm text-secondary">
            {ends.map((at) => dayLabel(at, timeZone, 'EEE d MMM yyyy')).join(' to ')}
          </p>
        </div>
        <div className="grid gap-2 empty:hidden md:order-last md:col-span-2">
          <Effects
            of={[
              replaced.length > 0 &&
                `Replaces ${counted(replaced.length, 'unplayed match', 'unplayed matches')}, with any lineups and availability.`,
              ends.some((at) => Date.parse(at) < feed.clock.now()) && 'Starts the season in the past.',
            ]}
          />
          {shuffle.failure && <Callout>{shuffle.failure}</Callout>}
          <SaveStatus {...saving} />
        </div>
        <div className="grid grid-cols-2 gap-2 xl:grid-cols-[8rem_8rem_auto]">
          <Button
            kind="secondary"
            icon={IoOptionsOutline}
            disabled={saving.busy || shuffle.busy}
            onClick={onEdit}
          >
            Edit
          </Button>
          <Button
            kind="secondary"
            icon={IoShuffle}
            busy={shuffle.busy}
            disabled={saving.busy}
            onClick={() => shuffle.run()}
          >
            Shuffle
          </Button>
          <Button
            className="col-span-2 px-6 xl:col-span-1"
            busy={saving.busy}
            disabled={shuffle.busy}
            onClick={() => saving.run()}
          >
            Save {total}
          </Button>
        </div>
      </div>
      <div className="grid grid-cols-1 items-start gap-6 xl:grid-cols-[3fr_2fr]">
        <FairnessGrid matches={matches} entry={entry} />
        <Programme matches={matches} />
      </div>
    </>
  );
}
