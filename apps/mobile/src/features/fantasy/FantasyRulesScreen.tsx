import { counted } from '@floodlit/client/wording';
import { Position } from '@floodlit/league/accounts';
import {
  CHIP_NAMES,
  FantasyChip,
  FORM_MATCHES,
  FREE_TRANSFERS,
  decimalLabel,
  PRICE_FALLS_UP_TO,
  PRICE_RISES_FROM,
  ScoringAction,
  TRANSFER_COST,
} from '@floodlit/league/fantasy';
import type { Scoring } from '@floodlit/league/seasons';
import { POSITIONS } from '@/shared/football';
import { Header, Screen } from '@/shared/frame';
import { Card, SectionHeading, Text } from '@/shared/ui';
import { useLeague } from '@/state';
import { PointsRow } from './parts/Breakdown';
import { Explainer } from './parts/Explainer';
import { CHIP_LOOKS, ACTION_NAMES } from './wording';

const scoringRows = (scoring: Scoring) =>
  ScoringAction.options.flatMap((action) =>
    action === 'goal'
      ? Position.options.map((position) => ({
          label: `Goal by a ${POSITIONS[position].name.toLowerCase()}`,
          points: scoring[`goal${position}`],
        }))
      : { label: ACTION_NAMES[action], points: scoring[action] },
  );

export function FantasyRulesScreen() {
  const { squadSize, fantasyBudget, scoring } = useLeague();
  return (
    <Screen header={<Header back title="How to play" />}>
      <Card className="gap-4 p-4">
        <Explainer icon="shirt-outline" title="Your squad">
          Any {squadSize} players within {decimalLabel(fantasyBudget)}. They all score, and your captain
          scores double, or your vice-captain if the captain doesn’t play that week.
        </Explainer>
        <Explainer icon="time-outline" title="Deadlines">
          A week locks at its first kick-off. A moved match scores in the week last locked when it is played.
        </Explainer>
        <Explainer icon="swap-horizontal-outline" title="Transfers">
          You get {counted(FREE_TRANSFERS, 'free transfer')} a week, to use or lose. Each one more costs{' '}
          {TRANSFER_COST} points. All are free until your first deadline. Those that you haven’t confirmed
          lapse at the deadline.
        </Explainer>
      </Card>
      <SectionHeading title="Points" />
      <Card className="gap-2 p-4">
        {scoringRows(scoring).map((row) => (
          <PointsRow key={row.label} {...row} />
        ))}
        <Text variant="caption" tone="secondary" className="mt-1 border-t border-raised pt-3">
          A clean sheet goes to a goalkeeper or defender who started. A red card replaces that player’s
          yellows. Points are provisional until the result is signed.
        </Text>
      </Card>
      <SectionHeading title="Chips" aside="One a week, each once a season" />
      <Card className="gap-4 p-4">
        {FantasyChip.options.map((chip) => (
          <Explainer key={chip} icon={CHIP_LOOKS[chip].icon} title={CHIP_NAMES[chip]}>
            {CHIP_LOOKS[chip].effect}
          </Explainer>
        ))}
      </Card>
      <SectionHeading title="The market" />
      <Card className="gap-4 p-4">
        <Explainer icon="pricetag-outline" title="Prices">
          Up 0.1 for a signed match with {PRICE_RISES_FROM} points or more, down 0.1 for one with{' '}
          {PRICE_FALLS_UP_TO} or fewer. You sell for what you paid or today’s price, whichever is lower.
        </Explainer>
        <Explainer icon="pulse-outline" title="Form and selected">
          Form is a player’s mean points over their last {FORM_MATCHES} signed club matches. A walkover, or a
          match with no lineup, moves neither form nor price. Selected is the share of teams that own them.
        </Explainer>
        <Explainer icon="alert-circle-outline" title="Opponents and doubts">
          Opponents are rated from 1, the easiest, to 5. A yellow mark warns of a player who is banned, has
          left, has no match that week or played in none of their last {FORM_MATCHES}. Auto-pick avoids them
          if it can.
        </Explainer>
      </Card>
    </Screen>
  );
}
