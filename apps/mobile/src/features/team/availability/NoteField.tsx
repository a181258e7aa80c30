import { colors } from '@floodlit/client/theme';
import { MAX_NOTE_LENGTH } from '@floodlit/league/team';
import { TextInput, View } from 'react-native';
import { fontOf } from '@/shared/fonts';
import { Icon, Text } from '@/shared/ui';
import { INPUT_LOOK } from '@/shared/ui/inputLook';

interface Props {
  name: string;
  note: string;
  isAnother: boolean;
  onChange: (note: string) => void;
}

export function NoteField({ name, note, isAnother, onChange }: Props) {
  return (
    <View className="mb-1 rounded-xl bg-raised">
      <TextInput
        {...INPUT_LOOK}
        aria-label={`Private note about ${name}`}
        placeholder={isAnother ? 'Add another note' : 'What should the league know?'}
        autoFocus={note === '' && !isAnother}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={onChange}
        className="min-h-16 px-3 pb-1 pt-3 text-[1rem] web:outline-none"
        style={{ ...fontOf('regular'), color: colors.white, verticalAlign: 'top' }}
      />
      <View className="flex-row items-center gap-1 px-3 pb-2.5 pt-1">
        <Icon name="lock-closed" size={13} tone="secondary" />
        <Text variant="caption" tone="secondary" className="flex-1">
          Private note to the league admin
        </Text>
        <Text variant="caption" tone={note.length < MAX_NOTE_LENGTH ? 'secondary' : 'yellow'}>
          {note.length}/{MAX_NOTE_LENGTH}
        </Text>
      </View>
    </View>
  );
}
