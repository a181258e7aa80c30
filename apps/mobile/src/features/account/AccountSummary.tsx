import { View } from 'react-native';
import { Text } from '@/shared/ui';
import { useMember } from '@/state';
import { Identity } from './Identity';

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="min-w-[45%] max-w-full grow gap-0.5 rounded-xl bg-page px-4 py-3">
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text weight="bold">{value}</Text>
    </View>
  );
}

export function AccountSummary() {
  const { memberNo, season } = useMember();
  return (
    <>
      <Identity />
      <View className="mt-1 flex-row flex-wrap gap-2">
        <Fact label="Member ID" value={memberNo} />
        <Fact label="Season" value={season} />
      </View>
    </>
  );
}
