import type { Incident } from '@floodlit/league/timeline';
import { View } from 'react-native';
import { Icon } from '../ui';

/** A ball, a card, or a red card over a yellow one. */
export function IncidentIcon({ incident, size }: { incident: Incident; size: number }) {
  if (incident === 'goal' || incident === 'own_goal') {
    return <Icon name="football" size={size} tone={incident === 'goal' ? 'white' : 'redText'} />;
  }
  const card = { width: size * 0.66, height: size * 0.88, borderRadius: size / 8 };
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      {incident === 'second_yellow' ? (
        <>
          <View className="absolute left-0 top-0 bg-yellow" style={card} />
          <View className="absolute bottom-0 right-0 bg-red" style={card} />
        </>
      ) : (
        <View className={incident === 'red' ? 'bg-red' : 'bg-yellow'} style={card} />
      )}
    </View>
  );
}
