import { Award, deskRoutes } from '@floodlit/league/desk';
import type { Match } from '@floodlit/league/matches';
import { z } from 'zod';
import { ChoiceField, EditSheet, FieldPair, NumberField, typedNumber } from '@/shared/forms';
import { Callout } from '@/shared/ui';
import { fetchMatch, save, useSides } from '@/state';
import { ReasonField } from './ReasonField';
import { RESULT_FIELDS, signingEffects } from './resultSheets';

const AwardOverGoals = Award.extend({ goalsStand: z.boolean('Say whether the recorded goals stand.') });

/** An earlier award hides the recorded score. */
const mayHaveGoals = ({ actualKickoff, awardReason, homeGoals, awayGoals }: Match) =>
  actualKickoff !== null && (awardReason !== null || homeGoals + awayGoals > 0);

/** Settles a dispute, or gives any score other than the one played. */
export function AwardSheet({ match, onClose }: { match: Match; onClose: () => void }) {
  const { home, away, title } = useSides(match);
  const asksAboutGoals = mayHaveGoals(match);
  return (
    <EditSheet
      title="Award a score"
      detail={title}
      action="Award and sign"
      done="Score awarded"
      schema={asksAboutGoals ? AwardOverGoals : Award}
      record={match}
      watched={RESULT_FIELDS}
      reload={() => fetchMatch(match.id)}
      toValues={({ homeGoals, awayGoals, awardReason, goalsStand }) => ({
        homeGoals: String(homeGoals),
        awayGoals: String(awayGoals),
        reason: awardReason ?? '',
        goalsStand: awardReason ? String(goalsStand) : '',
      })}
      read={({ homeGoals, awayGoals, reason, goalsStand }) => ({
        homeGoals: typedNumber(homeGoals),
        awayGoals: typedNumber(awayGoals),
        reason,
        goalsStand: goalsStand ? goalsStand === 'true' : undefined,
      })}
      onSubmit={(body) => save(deskRoutes.award, { params: { id: match.id }, body }, 'The awarded score')}
      onClose={onClose}
    >
      <FieldPair>
        <NumberField name="homeGoals" label={`${home.shortName} goals`} />
        <NumberField name="awayGoals" label={`${away.shortName} goals`} />
      </FieldPair>
      <ReasonField />
      {asksAboutGoals && (
        <ChoiceField
          name="goalsStand"
          label="Do the recorded goals stand?"
          options={{ true: 'They stand', false: 'Take them away' }}
          hint="Goals that stand stay in players’ stats and fantasy points."
        />
      )}
      <Callout tone="yellow">{signingEffects(match)}</Callout>
    </EditSheet>
  );
}
