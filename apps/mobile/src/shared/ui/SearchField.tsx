import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { colors } from '@floodlit/client/theme';
import { MAX_SEARCH_LENGTH } from '@floodlit/league/search';
import { fontOf } from '../fonts';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { INPUT_LOOK } from './inputLook';

interface Props {
  /** Also its placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: Props) {
  const [focused, setFocused] = useState(false);
  return (
    <View
      className="shrink grow flex-row items-center gap-1 rounded-xl border bg-raised pl-3"
      style={{ borderColor: focused ? colors.lime : colors.raised }}
    >
      <Icon name="search-outline" tone={focused ? 'lime' : 'secondary'} />
      <TextInput
        {...INPUT_LOOK}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        className="min-h-[46px] w-0 grow px-1 text-[1rem] web:outline-none"
        style={{ ...fontOf('regular'), color: colors.white }}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {value !== '' && (
        <IconButton
          icon="close-outline"
          label="Clear search"
          tone="secondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
