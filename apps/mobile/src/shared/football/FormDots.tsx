import { FORM_LENGTH, Outcome } from '@floodlit/league/table';
import { View } from 'react-native';
import { Text } from '../ui';
import { OUTCOMES, spokenForm } from './outcomes';

const DOTS = { W: 'bg-green', D: 'bg-quiet', L: 'border-2 border-red', unplayed: 'bg-muted/60' };

/** A club's last five results, oldest first. A lost match is hollow, and a match still to come is faint. */
export function FormDots({ form, size = 9 }: { form: readonly Outcome[]; size?: number }) {
  return (
    <View accessible role="img" aria-label={spokenForm(form)} className="flex-row gap-1">
      {Array.from({ length: FORM_LENGTH }, (_, place) => (
        <View
          key={place}
          className={`rounded-full ${DOTS[form[place] ?? 'unplayed']}`}
          style={{ width: size, height: size }}
        />
      ))}
    </View>
  );
}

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
