import { officeRoutes, RulesEntry, SeasonEntry, type SeasonRules } from '@floodlit/league/office';
import { mapValues } from 'es-toolkit';
import { IoTrophyOutline } from 'react-icons/io5';
import { z } from 'zod';
import { FieldPair, FormSheet, NumberField, TextField, typedNumber } from '@/shared/forms';
import { counted, Notice } from '@/shared/ui';
import { save, useSeasonMatches } from '@/state';

interface Props {
  rules: SeasonRules;
  onClose: () => void;
}

export function RulesSheet({ rules, onClose }: Props) {
  return (
    <FormSheet
      title="Rules"
      action="Save rules"
      done="Rules saved"
      schema={RulesEntry}
      initial={mapValues(rules, String)}
      read={({ season, ...numbers }) => ({ season, ...mapValues(numbers, typedNumber) })}
      onSubmit={(body) => save(officeRoutes.saveRules, { body })}
      onClose={onClose}
    >
      <TextField name="season" label="Season’s name" icon={IoTrophyOutline} />
      <FieldPair>
        <NumberField name="startersCount" label="Starters" hint="For each club" />
        <NumberField name="minWomenOnPitch" label="Women" hint="Fewest on the pitch" />
      </FieldPair>
      <NumberField name="periodMinutes" label="Minutes in a half" />
      <FieldPair>
        <NumberField name="fantasyBudget" label="Fantasy budget" inputMode="decimal" />
        <NumberField name="squadSize" label="Fantasy squad" hint="Players" />
      </FieldPair>
    </FormSheet>
  );
}

/** It can't be undone, so it asks for the name of the season that it ends. */
export function SeasonSheet({ rules: { season: current }, onClose }: Props) {
  const unplayed = useSeasonMatches().data?.filter(({ status }) => status === 'scheduled').length ?? 0;
  const schema = z.object({
    season: SeasonEntry.shape.season.refine(
      (name) => name !== current,
      'The new season needs a name of its own.',
    ),
    ending: z
      .string()
      .trim()
      .pipe(z.literal(current, `Type ${current} to confirm.`)),
  });
  return (
    <FormSheet
      title="Start a new season"
      action="Start the new season"
      done="The new season has started"
      schema={schema}
      initial={{ season: '', ending: '' }}
      onSubmit={({ season }) => save(officeRoutes.startSeason, { body: { season } })}
      onClose={onClose}
    >
      <p className="text-sm text-secondary">
        Clubs, members and rules carry over. Fixtures, the table, stats and fantasy teams start afresh, and
        those of {current} stay in the database.
      </p>
      <Notice tone="yellow">
        This can’t be undone.
        {unplayed > 0 && ` ${current} still has ${counted(unplayed, 'match', 'matches')} to play.`}
      </Notice>
      <TextField name="season" label="New season’s name" icon={IoTrophyOutline} />
      <TextField name="ending" label={`Type ${current} to end that season`} />
    </FormSheet>
  );
}
