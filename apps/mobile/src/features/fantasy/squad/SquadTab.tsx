import { captainMultiplier, decimalLabel, type Deadline, type FantasyTeam } from '@floodlit/league/fantasy';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Screen } from '@/shared/frame';
import { SaveNotice } from '@/shared/SaveNotice';
import { Button, Card } from '@/shared/ui';
import { useAction } from '@/shared/useAction';
import { refetchOpenReads } from '@/state';
import { changeTeam, isOpen } from '../data/game';
import { useRoster, type Footballer } from '../data/roster';
import { useDraft } from '../data/useDraft';
import { CaptainSheet } from '../parts/CaptainSheet';
import { DeadlineStrip } from '../parts/DeadlineStrip';
import { allowanceFigure } from '../parts/figures';
import { FigureStrip } from '../parts/FigureStrip';
import { PlayerSheet, saleAction, type PlayerAction } from '../parts/PlayerSheet';
import { SquadPitch } from '../parts/SquadPitch';
import { useSheet } from '../parts/useSheet';
import { Chips } from './Chips';
import { LatestWeek } from './LatestWeek';
import { TeamLinks } from './TeamLinks';

interface Props {
  team: FantasyTeam;
  deadline: Deadline | null;
  onSeePoints: () => void;
}

export function SquadTab({ team, deadline, onSeePoints }: Props) {
  const navigation = useNavigation();
  const { footballerOf } = useRoster();
  const draft = useDraft(team);
  const playerSheet = useSheet<Footballer>();
  const captainSheet = useSheet();
  const appoint = (captainId: string) => isOpen(team) && changeTeam(team, { captainId }, 'Fantasy captain');
  const appointing = useAction(appoint);

  function sell(id: string) {
    if (draft.players.includes(id)) draft.toggle(id);
    navigation.navigate('FantasyTransfers');
  }

  const actionsFor = ({ id }: Footballer): (PlayerAction | false)[] => [
    id !== team.captainId && {
      title: 'Make captain',
      icon: 'ribbon-outline',
      onPress: () => void appointing.run(id),
    },
    saleAction(draft.priceOf(id), () => sell(id)),
  ];

  const tokens = team.players.map(footballerOf).map((footballer) => {
    const figure = decimalLabel(draft.priceOf(footballer.id));
    const multiplier = footballer.id === team.captainId ? captainMultiplier(team.activeChip) : 1;
    return {
      footballer,
      figure,
      spoken: `sells for ${figure}`,
      multiplier,
      onPress: () => playerSheet.show(footballer),
    };
  });

  const footer = (
    <>
      <SaveNotice failure={appointing.failure} />
      <View className="flex-row gap-2">
        <Button
          kind="secondary"
          label="Change captain"
          busy={appointing.busy}
          onPress={captainSheet.show}
          className="shrink grow"
        />
        <Button
          icon="swap-horizontal-outline"
          label="Transfers"
          onPress={() => navigation.navigate('FantasyTransfers')}
          className="grow"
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
      <Chips team={team} />
      <SquadPitch tokens={tokens} />
      <TeamLinks team={team} />
      {playerSheet.subject && (
        <PlayerSheet
          footballer={playerSheet.subject}
          actions={isOpen(team) ? actionsFor(playerSheet.subject) : []}
          {...playerSheet.control}
        />
      )}
      <CaptainSheet key={captainSheet.key} squad={team} onChoose={appoint} {...captainSheet.control} />
    </Screen>
  );
}
