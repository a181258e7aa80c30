import { useAction } from '@floodlit/hooks/writes';
import {
  decimalLabel,
  outdatedReason,
  transferCount,
  withPost,
  type Captains,
  type Deadline,
  type FantasyTeam,
} from '@floodlit/league/fantasy';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { BelowFold } from '@/shared/BelowFold';
import { Screen } from '@/shared/frame';
import { SaveStatus } from '@/shared/SaveStatus';
import { Button, Card } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { refetchOpenReads } from '@/state';
import { changeTeam, isOpen, type OpenTeam } from '../data/game';
import { useRoster, type Footballer } from '../data/roster';
import { useDraft } from '../data/useDraft';
import { useOutlook } from '../data/useOutlook';
import { CaptainSheet } from '../parts/CaptainSheet';
import { DeadlineStrip } from '../parts/DeadlineStrip';
import { allowanceFigure } from '../parts/figures';
import { FigureStrip } from '../parts/FigureStrip';
import { PlayerSheet, saleAction, type PlayerAction } from '../parts/PlayerSheet';
import { armbandOf } from '../parts/ShirtToken';
import { SquadPitch } from '../parts/SquadPitch';
import { useSheet } from '../parts/useSheet';
import { Chips } from './Chips';
import { LatestWeek } from './LatestWeek';
import { TeamLinks } from './TeamLinks';
import { Waiting } from './Waiting';

interface Props {
  team: FantasyTeam;
  deadline: Deadline | null;
  onSeePoints: () => void;
}

const saveCaptains = (team: OpenTeam, { captainId, viceCaptainId }: Captains) =>
  changeTeam(team, { captainId: captainId ?? team.captainId, viceCaptainId }, 'Fantasy captain');

export function SquadTab({ team, deadline, onSeePoints }: Props) {
  const navigation = useNavigation();
  const { footballerOf } = useRoster();
  const isNarrow = useIsNarrow();
  const draft = useDraft(team);
  const outlookOf = useOutlook();
  // Each sheet remembers the week in which it opened, and changes no other.
  const { week } = team;
  const playerSheet = useSheet<Footballer & Pick<FantasyTeam, 'week'>>();
  const captainSheet = useSheet<Pick<FantasyTeam, 'week'>>();
  const appoint = (captains: Captains) => isOpen(team) && saveCaptains(team, captains);
  const appointing = useAction(saveCaptains);

  function sell(id: string) {
    if (draft.players.includes(id)) draft.toggle(id);
    navigation.navigate('FantasyTransfers');
  }

  const actionsFor = (id: string, seen: OpenTeam): (PlayerAction | false)[] => [
    id !== team.captainId && {
      title: 'Make captain',
      icon: 'ribbon-outline',
      onPress: () => void appointing.run(seen, withPost(team, 'captainId', id)),
    },
    id !== team.captainId &&
      id !== team.viceCaptainId && {
        title: 'Make vice-captain',
        icon: 'shield-outline',
        onPress: () => void appointing.run(seen, withPost(team, 'viceCaptainId', id)),
      },
    saleAction(draft.priceOf(id), () => sell(id)),
  ];

  const tokens = team.players.map(footballerOf).map((footballer) => {
    const figure = decimalLabel(draft.priceOf(footballer.id));
    return {
      footballer,
      figure,
      spoken: `sells for ${figure}`,
      ...armbandOf(footballer.id, team, team.activeChip),
      outlook: outlookOf(footballer),
      onPress: () => playerSheet.show({ ...footballer, week }),
    };
  });

  const opened = playerSheet.subject;
  const footer = (
    <>
      <SaveStatus failure={appointing.failure} />
      <View className="flex-row gap-2">
        <Button
          kind="secondary"
          label={isNarrow ? 'Captain' : 'Change captain'}
          busy={appointing.busy}
          onPress={() => captainSheet.show({ week })}
          className="grow"
        />
        <Button
          icon={isNarrow ? undefined : 'swap-horizontal-outline'}
          label={draft.isStarted ? `Transfers (${transferCount(draft)})` : 'Transfers'}
          onPress={() => navigation.navigate('FantasyTransfers')}
          className="shrink grow"
        />
      </View>
    </>
  );

  return (
    <Screen header={false} onRefresh={refetchOpenReads} footer={isOpen(team) && footer}>
      <LatestWeek teamId={team.id} onPress={onSeePoints} />
      <Card>
        <DeadlineStrip deadline={deadline} />
        <FigureStrip
          figures={[
            { label: 'Bank', value: decimalLabel(team.bank) },
            allowanceFigure(team),
            { label: 'Squad value', value: decimalLabel(team.value) },
          ]}
        />
      </Card>
      <Waiting team={team} draft={draft} />
      <Chips team={team} />
      <SquadPitch tokens={tokens} />
      <BelowFold>
        <TeamLinks team={team} />
      </BelowFold>
      {opened && (
        <PlayerSheet
          footballer={opened}
          outlook={outlookOf(opened)}
          actions={opened.week ? actionsFor(opened.id, { ...team, week: opened.week }) : []}
          {...playerSheet.control}
        />
      )}
      <CaptainSheet
        key={captainSheet.key}
        squad={team}
        outdated={captainSheet.subject && outdatedReason(captainSheet.subject, { week })}
        onChoose={appoint}
        {...captainSheet.control}
      />
    </Screen>
  );
}
