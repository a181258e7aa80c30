import { View } from 'react-native';
import { IconButton, Callout } from '@/shared/ui';
import { useRoster } from '../data/roster';
import type { Drafting } from '../data/useDraft';

export function LapseWarning({ draft: { lapsed, discard } }: { draft: Drafting }) {
  if (!lapsed) return null;
  const which = lapsed.week
    ? `unconfirmed transfers for week ${lapsed.week}`
    : 'earlier, unconfirmed transfers';
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <Callout tone="yellow" icon="time-outline" message={`Your ${which} have lapsed, at no cost.`} />
      </View>
      <IconButton icon="close-outline" label="Dismiss" tone="secondary" onPress={discard} />
    </View>
  );
}

export function UnavailableWarnings({ draft }: { draft: Drafting }) {
  const { footballerOf } = useRoster();
  return draft.unavailableIds.map((id) => (
    <Callout key={id} message={`${footballerOf(id).name} has left the league, and can't be bought.`} />
  ));
}

/** Why a draft that was ready for its confirmation no longer is. */
export function Setback({ draft, outdated }: { draft: Drafting; outdated: string | null }) {
  if (outdated) return <Callout message={outdated} />;
  if (draft.unavailableIds.length > 0) return <UnavailableWarnings draft={draft} />;
  return draft.problem && <Callout message={draft.problem.message} />;
}
