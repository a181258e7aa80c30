import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RAISED_TAB_OVERHANG } from '@/shared/frame';
import type { ScreenDefinition } from '@/shared/routing';
import { Icon, Text, Touchable, type IconName } from '@/shared/ui';

export interface Tab {
  screen: ScreenDefinition;
  icon: IconName;
  /** Draws it as the lime button that rises out of the bar. */
  raised?: boolean;
}

const TabFace = memo(function TabFace({ tab, selected }: { tab: Tab; selected: boolean }) {
  const tone = selected ? 'lime' : 'secondary';
  return (
    <>
      {tab.raised ? (
        <View className="rounded-full bg-black p-[4px]">
          <View className="rounded-full bg-lime p-[14px]">
            <Icon name={tab.icon} size={28} tone="page" />
          </View>
        </View>
      ) : (
        <View className="pb-[4px] pt-[8px]">
          <Icon name={tab.icon} size={24} tone={tone} />
        </View>
      )}
      <Text
        variant="caption"
        weight={selected ? 'bold' : 'medium'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {tab.screen.title}
      </Text>
    </>
  );
});

function TabButton({ tab, selected, onPress }: { tab: Tab; selected: boolean; onPress: () => void }) {
  return (
    <Touchable
      role="tab"
      label={tab.screen.title}
      aria-selected={selected}
      onPress={onPress}
      className="flex-1 items-center justify-end pb-1"
      style={tab.raised ? { marginTop: -RAISED_TAB_OVERHANG } : undefined}
    >
      <TabFace tab={tab} selected={selected} />
    </Touchable>
  );
}

interface Props {
  tabs: Tab[];
  selected: string | undefined;
  onSelect: (name: string) => void;
}

export function TabBar({ tabs, selected, onSelect }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      aria-label="Main"
      className="flex-row border-t border-raised bg-black"
      style={{ paddingBottom: Math.max(insets.bottom, 4) }}
    >
      {tabs.map((tab) => {
        const { name } = tab.screen;
        return <TabButton key={name} tab={tab} selected={name === selected} onPress={() => onSelect(name)} />;
      })}
    </View>
  );
}
