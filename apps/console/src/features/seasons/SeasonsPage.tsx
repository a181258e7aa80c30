import { officeRoutes, SeasonEntry } from '@floodlit/league/office';
import { seasonRoutes, type Season } from '@floodlit/league/seasons';
import { IoAdd, IoTrophyOutline } from 'react-icons/io5';
import { useLocation } from 'wouter';
import { ChoiceField, FormSheet, TextField } from '@/shared/forms';
import { IconDisc, Loaded, MenuRow, Pill, RecordsPage, SEASON_LOOKS, useSheets } from '@/shared/ui';
import { SEASON_STATE_NAMES } from '@/shared/wording';
import { reads, save, seasonPath, useRead, useCurrentSeason } from '@/state';

const PURPOSES: Record<Season['state'], string> = {
  draft: 'Only admins see it',
  current: 'What members see',
  closed: 'Kept as it ended',
};

function PrepareSheet({ onClose }: { onClose: () => void }) {
  const current = useCurrentSeason();
  const [, navigate] = useLocation();

  async function prepare(body: SeasonEntry) {
    await save(officeRoutes.startSeason, { body }, 'The next season');
    await reads.refetch(reads.options(seasonRoutes.list));
    const draft = reads.held(seasonRoutes.list)?.seasons.find(({ state }) => state === 'draft');
    if (draft) navigate(seasonPath(draft.id));
  }

  return (
    <FormSheet
      title="Prepare the next season"
      action="Make the draft"
      done="The draft is ready to edit"
      schema={SeasonEntry}
      initial={{ season: '', returning: 'everyone' }}
      read={({ season, returning }) => ({
        season,
        draft: true,
        clubIds: returning === 'nobody' ? [] : undefined,
        memberIds: returning === 'everyone' ? undefined : [],
      })}
      onSubmit={prepare}
      onClose={onClose}
    >
      <p className="text-sm text-secondary">
        It starts as a draft with today’s rules. {current.name} carries on, and members see nothing until you
        open it.
      </p>
      <TextField name="season" label="New season’s name" icon={IoTrophyOutline} />
      <ChoiceField
        name="returning"
        label="Start with"
        options={{ everyone: 'Everyone', clubs: 'Clubs only', nobody: 'Nobody' }}
        hint="You then choose who returns, club by club."
      />
    </FormSheet>
  );
}

export function SeasonsPage() {
  const { sheet, open } = useSheets();
  return (
    <RecordsPage allSeasons title="Seasons">
      <Loaded answer={useRead(seasonRoutes.list)}>
        {({ seasons }) => (
          <ul className="rows">
            {seasons.every(({ state }) => state !== 'draft') && (
              <MenuRow
                lead={<IconDisc icon={IoAdd} tone="cyan" />}
                title="Prepare the next season"
                detail="As a draft, while this one runs"
                onClick={() => open(PrepareSheet, {})}
              />
            )}
            {seasons.map(({ id, name, state }) => (
              <MenuRow
                key={id}
                href={seasonPath(id)}
                lead={<IconDisc {...SEASON_LOOKS[state]} />}
                title={name}
                detail={PURPOSES[state]}
                trail={<Pill tone={SEASON_LOOKS[state].tone}>{SEASON_STATE_NAMES[state]}</Pill>}
              />
            ))}
          </ul>
        )}
      </Loaded>
      {sheet}
    </RecordsPage>
  );
}
