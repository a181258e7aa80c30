import { counted } from '@floodlit/client/wording';
import {
  fromTenths,
  decimalLabel,
  outdatedReason,
  shortfallIn,
  type FantasyTeam,
} from '@floodlit/league/fantasy';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Header, Screen } from '@/shared/frame';
import { announce, buzz } from '@/shared/senses';
import { Card, UnderlineTabs } from '@/shared/ui';
import { useRoster } from '../data/roster';
import { useDraft, type Drafting } from '../data/useDraft';
import { Market, useMarketView } from '../market/Market';
import { bankFigure, costFigure } from '../parts/figures';
import { FigureStrip, type Figure } from '../parts/FigureStrip';
import { useSheet } from '../parts/useSheet';
import { CaptainSheet } from '../parts/CaptainSheet';
import { LapseWarning, UnavailableWarnings } from './DraftWarnings';
import { DraftPitch } from './DraftPitch';
import { EntrySheet } from './EntrySheet';
import { NextStep } from './NextStep';
import { ResetButton } from './ResetButton';
import { ReviewSheet } from './ReviewSheet';

const TABS = [
  { key: 'squad', label: 'Squad' },
  { key: 'market', label: 'Market' },
] as const;

function perPlaceFigure({ bankTenths, players, squadSize }: Drafting): Figure {
  const places = squadSize - players.length;
  const hasRoom = places > 0 && bankTenths > 0;
  return {
    label: 'Per place',
    value: hasRoom ? decimalLabel(fromTenths(Math.floor(bankTenths / places))) : '–',
  };
}

function termsOf(team: FantasyTeam | null, week: number) {
  if (!team) return `Scores from week ${week}`;
  return `Week ${week} · ${team.unlimitedTransfers ? 'all transfers free' : counted(team.freeTransfers, 'free transfer')}`;
}

export function SquadBuilder({ team, week }: { team: FantasyTeam | null; week: number }) {
  const navigation = useNavigation();
  const draft = useDraft(team);
  const { players, squadSize } = draft;
  const { market } = useRoster();
  const marketView = useMarketView(team ? 'form' : 'price');
  const captainSheet = useSheet();
  const now = { week, version: team?.version };
  const confirmation = useSheet<typeof now>();
  const seen = confirmation.subject ?? now;
  const [tab, setTab] = useState<(typeof TABS)[number]['key']>(
    team && players.length < squadSize ? 'market' : 'squad',
  );

  function findReplacement() {
    marketView.setSearch('');
    marketView.setOrder({ by: 'form', descending: true });
    setTab('market');
  }

  function toggle(id: string) {
    draft.toggle(id);
    const fillsSquad = !players.includes(id) && players.length + 1 >= squadSize;
    if (!fillsSquad) return;
    Keyboard.dismiss();
    setTab('squad');
  }

  function finish() {
    confirmation.control.onClose();
    buzz();
    announce(team ? 'Transfers confirmed' : 'Your team is in');
    navigation.dispatch(StackActions.popTo('Fantasy'));
  }

  const confirming = { draft, outdated: outdatedReason(seen, now), onSaved: finish, ...confirmation.control };
  const warnings = (
    <>
      <LapseWarning draft={draft} />
      <UnavailableWarnings draft={draft} />
    </>
  );
  const footer = (
    <NextStep
      draft={draft}
      isFirstPick={!team}
      onBrowse={() => setTab('market')}
      onChooseCaptain={captainSheet.show}
      onReview={() => confirmation.show(now)}
    />
  );
  const headcount: Figure = {
    label: 'Players',
    value: `${players.length}/${squadSize}`,
    tone: players.length > squadSize ? 'redText' : 'white',
  };

  return (
    <View className="flex-1 bg-page">
      <Header
        back
        title={team ? 'Transfers' : 'Pick your team'}
        subtitle={termsOf(team, week)}
        aside={<ResetButton draft={draft} />}
      />
      <Card className="mx-4 mt-1">
        <FigureStrip
          figures={[
            headcount,
            bankFigure(draft.bankTenths),
            team ? costFigure(draft.cost) : perPlaceFigure(draft),
          ]}
        />
      </Card>
      <UnderlineTabs tabs={TABS} selected={tab} onSelect={setTab} />
      {tab === 'market' ? (
        <Market
          view={marketView}
          owned={players}
          onToggle={toggle}
          shortfallOf={shortfallIn(draft, [...market.values()])}
          keptIds={players.length < squadSize ? team?.players : undefined}
          warnings={warnings}
          footer={draft.isStarted && players.length >= squadSize && footer}
        />
      ) : (
        <Screen header={false} footer={footer}>
          {warnings}
          <DraftPitch
            draft={draft}
            team={team}
            onBrowse={() => setTab('market')}
            onReplace={findReplacement}
          />
        </Screen>
      )}
      <CaptainSheet key={captainSheet.key} squad={draft} onChoose={draft.appoint} {...captainSheet.control} />
      {team && seen.version !== undefined ? (
        <ReviewSheet key={confirmation.key} team={{ ...team, week: seen.week }} {...confirming} />
      ) : (
        <EntrySheet week={seen.week} {...confirming} />
      )}
    </View>
  );
}
