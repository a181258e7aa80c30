import { colors, tintOf } from '@floodlit/client/theme';
import { AvailabilityState } from '@floodlit/league/team';
import { View } from 'react-native';
import { Icon, Touchable } from '@/shared/ui';
import { STATES } from '../states';

interface Props {
  name: string;
  state: AvailabilityState | undefined;
  disabled: boolean;
  onPick: (state: AvailabilityState) => void;
}

/** The flex basis is the width of its four buttons. Without it, a phone gives the picker the whole line. */
export function StatePicker({ name, state, disabled, onPick }: Props) {
  return (
    <View role="radiogroup" aria-label={name} className="grow basis-[182px] flex-row gap-0.5">
      {AvailabilityState.options.map((option) => {
        const { label, icon, idle, tone } = STATES[option];
        const isPicked = option === state;
        return (
          <Touchable
            key={option}
            role="radio"
            label={`${name}: ${label}`}
            aria-checked={isPicked}
            disabled={disabled}
            onPress={() => onPick(option)}
            className="grow items-center justify-center rounded-xl border border-card bg-raised"
            style={isPicked && { backgroundColor: tintOf(colors[tone]), borderColor: colors[tone] }}
          >
            <Icon name={isPicked ? icon : idle} tone={isPicked ? tone : 'secondary'} size={22} />
          </Touchable>
        );
      })}
    </View>
  );
}
