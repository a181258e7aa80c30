import { Award, deskRoutes } from '@floodlit/league/desk';
import { isInPlay, type Match } from '@floodlit/league/matches';
import { IoChatboxOutline } from 'react-icons/io5';
import { EditSheet, FieldPair, NumberField, TextField, typedNumber } from '@/shared/forms';
import { Notice } from '@/shared/ui';
import { fetchMatch, save, useSides } from '@/state';

/** Settles a dispute, a result that nobody signs, or a walkover. */
export function AwardSheet({ match, onClose }: { match: Match; onClose: () => void }) {
  const { home, away, title } = useSides(match);
  return (
    <EditSheet
      title="Award a score"
      detail={title}
      action="Award and sign"
      done="Score awarded"
      schema={Award}
      record={match}
      watched={['homeGoals', 'awayGoals', 'awardReason', 'status', 'calledOff']}
      reload={() => fetchMatch(match.id)}
      toValues={({ homeGoals, awayGoals, awardReason }) => ({
        homeGoals: String(homeGoals),
        awayGoals: String(awayGoals),
        reason: awardReason ?? '',
      })}
      read={({ homeGoals, awayGoals, reason }) => ({
        homeGoals: typedNumber(homeGoals),
        awayGoals: typedNumber(awayGoals),
        reason,
      })}
      onSubmit={(body) => save(deskRoutes.award, { params: { id: match.id }, body }, 'The awarded score')}
      onClose={onClose}
    >
      <FieldPair>
        <NumberField name="homeGoals" label={`${home.shortName} goals`} />
        <NumberField name="awayGoals" label={`${away.shortName} goals`} />
      </FieldPair>
      <TextField name="reason" label="Reason" icon={IoChatboxOutline} hint="Every member can read it." />
      <Notice tone="yellow">
        {isInPlay(match) && 'This ends the match. '}The score goes into the table at once, without the
        captains’ signatures.
      </Notice>
    </EditSheet>
  );
}
