import { isOver, type Match } from '@floodlit/league/matches';
import { View } from 'react-native';
import { Screen } from '../../../shared/frame';
import { EmptyState, Icon, Notice, Skeleton, Text } from '../../../shared/ui';
import { dugoutScreen, type DugoutViewProps } from '../dugoutScreen';
import { useTouchlineWrite } from '../useTouchlineWrite';
import { Decide } from './Decide';
import { RecordedResult } from './RecordedResult';
import { Signatures } from './Signatures';

const skeleton = (
  <>
    <Skeleton className="h-64 rounded-2xl" />
    <Skeleton className="h-6 w-32" />
    <Skeleton className="h-32 rounded-2xl" />
  </>
);

function WhatNext({ status, awardReason }: Match) {
  if (awardReason)
    return (
      <Notice tone="cyan" icon="ribbon-outline" message={`The league awarded this score: ${awardReason}`} />
    );
  if (status === 'signed')
    return (
      <Notice
        tone="green"
        icon="checkmark-circle"
        message="Both clubs have signed. The result counts in the table."
      />
    );
  if (status === 'disputed')
    return (
      <Notice
        tone="yellow"
        icon="flag-outline"
        message="The league admin will settle this dispute. Until then the result stays out of the table."
      />
    );
  return (
    <View className="flex-row gap-2">
      <Icon name="information-circle-outline" tone="secondary" />
      <Text variant="label" tone="secondary" className="flex-1">
        The result counts once both clubs confirm. A dispute needs a reason and goes to the league admin to
        settle.
      </Text>
    </View>
  );
}

function SignoffView({ match, dugout, frame }: DugoutViewProps) {
  const write = useTouchlineWrite(dugout);
  const refusal = write.failure ? <Notice message={write.failure} /> : undefined;
  return (
    <Screen
      {...frame}
      footer={match.status === 'fulltime' ? <Decide match={match} dugout={dugout} write={write} /> : refusal}
    >
      {isOver(match) ? (
        <>
          <RecordedResult match={match} />
          <Signatures match={match} dugout={dugout} />
          <WhatNext {...match} />
        </>
      ) : (
        <EmptyState
          icon="create-outline"
          title="Nothing to sign yet"
          message="At full time the score, goals and cards will be here for you to confirm or dispute."
        />
      )}
    </Screen>
  );
}

export const ResultSignoffScreen = dugoutScreen('Result Sign-off', skeleton, SignoffView);
