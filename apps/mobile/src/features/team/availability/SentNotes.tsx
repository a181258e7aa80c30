import { useAction } from '@floodlit/hooks/writes';
import type { Player } from '@floodlit/league/accounts';
import { dayAndTime } from '@floodlit/league/calendar';
import { nameAmong } from '@floodlit/league/team';
import { useState } from 'react';
import { View } from 'react-native';
import { Sheet } from '@/shared/sheet';
import { Button, Callout, Text } from '@/shared/ui';
import { useLeague, useMember } from '@/state';
import type { DugoutProps } from '../dugoutScreen';
import { RowButton } from '../RowButton';
import { queueWithdrawal } from './queue';

/** Who sent each note about a player, or else the result, and when. Its text is for the admin alone. */
export function SentNotes({ match, dugout, player }: DugoutProps & { player?: Player }) {
  const { timeZone } = useLeague();
  const ownId = useMember().id;
  const [chosenId, choose] = useState<string>();
  const withdrawal = useAction(async () => {
    if (chosenId) await queueWithdrawal(match, chosenId);
    choose(undefined);
  });

  return (
    <>
      {dugout.notes
        .filter(({ memberId }) => memberId === (player?.id ?? null))
        .map(({ noteId, notedBy, notedAt }) => {
          const when = dayAndTime(notedAt, timeZone);
          return (
            <View key={noteId} className="min-h-11 flex-row items-center gap-2 pl-1">
              <View className="flex-1">
                <Text variant="label" weight="medium">
                  {notedBy === ownId ? 'Your note' : `Note from ${nameAmong(dugout.players, notedBy)}`}
                </Text>
                <Text variant="caption" tone="secondary">
                  Sent {when}
                </Text>
              </View>
              {notedBy === ownId && (
                <RowButton
                  text="Withdraw"
                  label={`Withdraw your note of ${when}`}
                  onPress={() => choose(noteId)}
                />
              )}
            </View>
          );
        })}
      <Sheet
        open={chosenId !== undefined}
        title="Withdraw your note?"
        cancelLabel="Keep it"
        onClose={() => choose(undefined)}
        action={
          <Button kind="danger" label="Withdraw note" busy={withdrawal.busy} onPress={withdrawal.run} />
        }
      >
        <Text tone="secondary">
          The league admin will no longer see this note about {player?.name ?? 'the result'}.
        </Text>
        {withdrawal.failure && <Callout message={withdrawal.failure} />}
      </Sheet>
    </>
  );
}
