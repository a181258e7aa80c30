import { isBanned, type MarkEdit } from '@floodlit/league/team';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/shared/ui';
import type { DugoutProps } from '../dugoutScreen';
import { PlayerLine } from '../PlayerLine';
import { NoteField } from './NoteField';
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
  const banned = isBanned(records.dugout, player.id);
  return (
    <View className={clsx('gap-1.5 py-1.5 pl-2 pr-1.5', divided && 'border-t border-raised')}>
      {/* On a narrow phone the picker drops below the name, and takes the whole width. */}
      <View className="flex-row flex-wrap items-center">
        <Touchable
          label={`${player.name}${banned ? ', banned' : ''}: ${remark.label}`}
          aria-expanded={note !== undefined}
          disabled={isClosed && !hasSentNote}
          className="grow-[99] basis-40 flex-row"
          onPress={() => onEdit({ note: note === '' ? undefined : (note ?? '') })}
        >
          <PlayerLine player={player} isBanned={banned}>
            {(hasSentNote || !isClosed) && (
              <View className="flex-row items-center gap-0.5">
                <Icon name={remark.icon} size={12} tone={remark.tone} />
                <Text variant="caption" tone={remark.tone}>
                  {remark.label}
                </Text>
              </View>
            )}
          </PlayerLine>
        </Touchable>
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
