import { Outcome } from '@floodlit/league/table';
import { View } from 'react-native';
import { Text } from '../ui';
import { DOTS } from './FormDots';
import { OUTCOMES } from './outcomes';

/** Says what the dots mean. */
export function FormKey() {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3">
      {Outcome.options.map((outcome) => (
        <View key={outcome} className="flex-row items-center gap-1">
          <View className={`h-2.5 w-2.5 rounded-full ${DOTS[outcome]}`} />
          <Text variant="caption" tone="secondary">
            {OUTCOMES[outcome].name}
          </Text>
        </View>
      ))}
      <Text variant="caption" tone="secondary">
        Latest on the right
      </Text>
    </View>
  );
}
