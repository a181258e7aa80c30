import { useAction } from '@floodlit/hooks/writes';
import { isOver, scoreText, type Match } from '@floodlit/league/matches';
import { mayDispute, signoffOf, type Decision, type Dugout } from '@floodlit/league/team';
import { useState } from 'react';
import { View } from 'react-native';
import { FaceOffSkeleton } from '@/shared/football';
import { Screen } from '@/shared/frame';
import { SaveStatus } from '@/shared/SaveStatus';
import { Button, Card, EmptyState, Icon, Callout, Skeleton, Text } from '@/shared/ui';
import { RowsSkeleton } from '@/shared/ui/RowsSkeleton';
import { dugoutScreen, type DugoutViewProps } from '../dugoutScreen';
import { signOff } from '../touchlineWrites';
import { RecordedResult } from './RecordedResult';
import { Signatures } from './Signatures';
import { DecisionSheet } from './DecisionSheet';

const skeleton = (
  <>
    <Card className="pb-28 pt-10">
      <FaceOffSkeleton />
    </Card>
    <Skeleton className="h-6 w-32" />
    <RowsSkeleton rows={2} />
  </>
);

const decisionIn = ({ signoffs, clubId }: Dugout) => signoffOf(signoffs, clubId)?.decision;

function WhatNext({ status, awardReason, accepted }: Match) {
  if (awardReason)
    return (
      <Callout tone="cyan" icon="ribbon-outline" message={`The league awarded this score: ${awardReason}`} />
    );
  if (status === 'signed')
    return (
      <Callout
        tone="green"
        icon="checkmark-circle"
        message={`${accepted ? 'The league has accepted this score' : 'Both clubs have signed'}. The result counts in the table.`}
      />
    );
  if (status === 'disputed')
    return (
      <Callout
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
  const [sheet, setSheet] = useState<{ decision: Decision; open: boolean }>({
    decision: 'disputed',
    open: false,
  });
  const openSheet = (decision: Decision) => setSheet({ decision, open: true });
  const closeSheet = () => setSheet({ ...sheet, open: false });
  const [timesSent, setTimesSent] = useState(0);
  const decided = decisionIn(dugout);
  if (sheet.open && decided === 'disputed') closeSheet();

  // Names the score on screen, so that a corrected one is never signed unseen.
  const { id, homeGoals, awayGoals } = match;
  const decide = (decision: Decision, reason?: string) =>
    signOff(id, { decision, reason, homeGoals, awayGoals });
  const confirm = useAction(() => decide('confirmed'));

  async function sendWritten(reason: string) {
    await decide(sheet.decision, reason);
    closeSheet();
    setTimesSent(timesSent + 1);
  }

  const failure = !sheet.open && <SaveStatus failure={decided ? undefined : confirm.failure} />;
  const choices = (
    <>
      {failure}
      {!decided && match.status === 'fulltime' && (
        <Button
          icon="checkmark-outline"
          label={`Confirm ${scoreText(match)}`}
          busy={confirm.busy}
          onPress={confirm.run}
        />
      )}
      <Button
        kind="danger"
        icon="flag-outline"
        label={match.status === 'disputed' ? 'Give your club’s reason' : 'Dispute result'}
        onPress={() => openSheet('disputed')}
      />
    </>
  );

  return (
    <Screen
      {...frame}
      footer={mayDispute(match, decided) ? choices : confirm.failure && !decided ? failure : null}
    >
      {isOver(match) ? (
        <>
          <RecordedResult match={match} />
          {match.status === 'fulltime' && (
            <Button
              kind="secondary"
              icon="create-outline"
              label={decided ? 'Add a note for the admin' : 'Confirm with a note'}
              onPress={() => openSheet('confirmed')}
            />
          )}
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
      <DecisionSheet
        // A new key empties the form once its text has been sent.
        key={decided === 'disputed' ? decided : timesSent}
        {...sheet}
        score={scoreText(match)}
        matchId={id}
        onSend={sendWritten}
        onOpen={openSheet}
        onClose={closeSheet}
      />
    </Screen>
  );
}

export const ResultSignoffScreen = dugoutScreen('Result Sign-off', skeleton, SignoffView);
