import { counted } from '@floodlit/client/wording';
import { useAction } from '@floodlit/hooks/writes';
import { View } from 'react-native';
import { Button, Callout } from '@/shared/ui';
import type { Drafting } from '../data/useDraft';
import { useAutoPick } from './useAutoPick';

interface Props {
  draft: Drafting;
  isFirstPick: boolean;
  onBrowse: () => void;
  onChooseCaptain: () => void;
  onReview: () => void;
}

function FillPlaces({ draft, isFirstPick, onBrowse }: Props) {
  const autoPick = useAction(useAutoPick(draft, isFirstPick));
  return (
    <>
      {autoPick.failure && <Callout message={autoPick.failure} />}
      <View className="flex-row gap-2">
        <Button kind="secondary" label="Auto-pick" onPress={autoPick.run} className="grow" />
        <Button
          label={`Add ${counted(draft.squadSize - draft.players.length, 'player')}`}
          onPress={onBrowse}
          className="shrink grow"
        />
      </View>
    </>
  );
}

/** The thing to do next on the way to a legal squad, or what stands in its way. */
export function NextStep(props: Props) {
  const { draft, isFirstPick, onBrowse, onChooseCaptain, onReview } = props;
  const { problem, isStarted, players, squadSize, transfers } = draft;
  // Keyed, so that a failure goes once a player has been taken out.
  if (players.length < squadSize) return <FillPlaces key={players.length} {...props} />;
  if (!isStarted)
    return <Button kind="secondary" icon="search-outline" label="Browse the market" onPress={onBrowse} />;
  if (problem?.code === 'no_captain')
    return <Button icon="ribbon-outline" label="Choose a captain" onPress={onChooseCaptain} />;
  const review = problem ? 'Review transfers' : `Review ${counted(transfers.length, 'transfer')}`;
  return (
    <>
      {problem && <Callout message={problem.message} />}
      <Button label={isFirstPick ? 'Review team' : review} disabled={problem !== null} onPress={onReview} />
    </>
  );
}
