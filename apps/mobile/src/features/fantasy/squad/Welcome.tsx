import { clubRoutes } from '@floodlit/league/clubs';
import { decimalLabel, type Deadline } from '@floodlit/league/fantasy';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Pitch } from '@/shared/football';
import { Screen } from '@/shared/frame';
import { Button, Card, Text } from '@/shared/ui';
import { refetchOpenReads, useLeague, useRead } from '@/state';
import { useDraft } from '../data/useDraft';
import { DeadlineStrip } from '../parts/DeadlineStrip';
import { Explainer } from '../parts/Explainer';
import { Shirt } from '../parts/Shirt';

const SHIRT_SIZES = [64, 96, 64];

/** What a member without a team sees. */
export function Welcome({ deadline }: { deadline: Deadline | null }) {
  const navigation = useNavigation();
  const { fantasyBudget, squadSize } = useLeague();
  const clubs = useRead(clubRoutes.list).data?.clubs;
  const { isStarted, players } = useDraft(null);
  const label = isStarted ? `Continue picking · ${players.length}/${squadSize}` : 'Pick your team';
  return (
    <Screen
      header={false}
      onRefresh={refetchOpenReads}
      footer={deadline && <Button label={label} onPress={() => navigation.navigate('FantasyTransfers')} />}
    >
      <Card>
        <DeadlineStrip deadline={deadline} />
        <Pitch>
          <View className="h-56 flex-row items-center justify-center gap-3">
            {SHIRT_SIZES.map((size, place) => (
              <Shirt key={place} kit={clubs?.[place]?.kit} size={size} />
            ))}
          </View>
        </Pitch>
        <View className="gap-1 p-4">
          <Text role="heading" aria-level={2} variant="figure">
            {deadline ? 'Manage the whole league' : 'Entries have closed'}
          </Text>
          <Text variant="label" tone="secondary">
            {deadline
              ? 'Sign friends and rivals. Score when they do.'
              : 'You can pick a team as soon as the league has more fixtures. Until then, see the standings.'}
          </Text>
        </View>
      </Card>
      <Card className="gap-4 p-4">
        <Explainer icon="shirt-outline" title={`Pick any ${squadSize} players`}>
          You have {decimalLabel(fantasyBudget)} to spend, on any clubs and positions.
        </Explainer>
        <Explainer icon="ribbon-outline" title="Name a captain">
          Everyone scores, and your captain scores double.
        </Explainer>
        <Explainer icon="pulse-outline" title="Follow it live">
          Points move as the goals go in.
        </Explainer>
      </Card>
    </Screen>
  );
}
