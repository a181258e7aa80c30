import { View } from 'react-native';
import { LiveDot } from '@/shared/football/LiveLabel';
import { Card, Text, Touchable } from '@/shared/ui';
import { SwitchFace } from '@/shared/ui/SwitchFace';
import { useIsOffline } from '@/state';

export function AsItStandsLabel({ isOn = true }: { isOn?: boolean }) {
  const isOffline = useIsOffline();
  return (
    <View className="shrink flex-row items-center gap-2">
      <LiveDot isLit={isOn && !isOffline} />
      <View className="shrink">
        <Text weight="semibold">As it stands</Text>
        <Text variant="caption" tone="secondary">
          {isOn ? 'With live and provisional scores' : 'Add live and provisional scores'}
        </Text>
      </View>
    </View>
  );
}

export function AsItStandsSwitch({ isOn, onToggle }: { isOn: boolean; onToggle: () => void }) {
  return (
    <Card highlighted={isOn}>
      <Touchable
        role="switch"
        label="As it stands"
        aria-checked={isOn}
        onPress={onToggle}
        className="flex-row items-center justify-between gap-3 px-3 py-2"
      >
        <AsItStandsLabel isOn={isOn} />
        <SwitchFace isOn={isOn} disabled={false} />
      </Touchable>
    </Card>
  );
}
