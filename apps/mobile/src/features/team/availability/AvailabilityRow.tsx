import { isBanned, type MarkEdit } from '@floodlit/league/team';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/shared/ui';
import type { DugoutProps } from '../dugoutScreen';
import { PlayerLine } from '../PlayerLine';
import { NoteField } from './NoteField';
import { PlayerReply } from './PlayerReply';
import { SentNotes } from './SentNotes';
import { StatePicker } from './StatePicker';
import type { SquadRow } from './useAvailabilityForm';

interface Props extends DugoutProps {
  row: SquadRow;
  divided: boolean;
  isClosed: boolean;
  onEdit: (change: MarkEdit) => void;
}

function remarkOn({ isWaiting, isCheckedIn, hasSentNote }: SquadRow) {
  if (isWaiting) return { label: 'Waiting to send', icon: 'time-outline', tone: 'yellow' } as const;
  if (isCheckedIn) return { label: 'Checked in', icon: 'checkmark-circle', tone: 'green' } as const;
  if (hasSentNote) return { label: 'Note sent', icon: 'lock-closed', tone: 'green' } as const;
  return { label: 'Add note', icon: 'create-outline', tone: 'secondary' } as const;
}

export function AvailabilityRow({ row, divided, isClosed, onEdit, ...records }: Props) {
  const { player, state, note, hasSentNote } = row;
  const remark = remarkOn(row);
  const { dugout } = records;
  return (
    <View className={clsx('gap-1 pb-2 pl-3 pr-2 pt-1.5', divided && 'border-t border-raised')}>
      <View className="flex-row items-center gap-1">
        <PlayerLine player={player} isBanned={isBanned(dugout, player.id)} />
        {(hasSentNote || !isClosed) && (
          <Touchable
            label={`${player.name}: ${remark.label}`}
            aria-expanded={note !== undefined}
            className="max-w-[34%] flex-row items-center justify-end gap-1 px-1"
            onPress={() => onEdit({ note: note === '' ? undefined : (note ?? '') })}
          >
            <Icon name={remark.icon} size={14} tone={remark.tone} />
            <Text variant="caption" tone={remark.tone} className="shrink">
              {remark.label}
            </Text>
          </Touchable>
        )}
      </View>
      <View className="flex-row items-center gap-1">
        <PlayerReply player={player} dugout={dugout} />
        <StatePicker
          name={player.name}
          state={state}
          disabled={isClosed}
          onPick={(picked) => onEdit({ state: picked })}
        />
      </View>
      {note !== undefined && <SentNotes {...records} player={player} />}
      {note !== undefined && (note !== '' || !isClosed) && (
        <NoteField
          name={player.name}
          note={note}
          isAnother={hasSentNote}
          onChange={(typed) => onEdit({ note: typed })}
        />
      )}
    </View>
  );
}
