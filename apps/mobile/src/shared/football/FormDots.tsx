import { FORM_LENGTH, type Outcome } from '@floodlit/league/table';
import { View } from 'react-native';
import { spokenForm } from './outcomes';

export const DOTS = { W: 'bg-green', D: 'bg-quiet', L: 'border-2 border-red', unplayed: 'bg-muted/60' };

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
