import { Button, Notice } from '@/shared/ui';
import type { Drafting } from '../data/useDraft';
import { counted } from '../wording';

interface Props {
  draft: Drafting;
  isFirstPick: boolean;
  onBrowse: () => void;
  onChooseCaptain: () => void;
  onReview: () => void;
}

/** The one thing to do next on the way to a legal squad, or what stands in its way. */
export function NextStep({ draft, isFirstPick, onBrowse, onChooseCaptain, onReview }: Props) {
  const { problem, isStarted, players, squadSize, transfers } = draft;
  const missing = squadSize - players.length;
  if (missing > 0)
    return <Button icon="add-outline" label={`Add ${counted(missing, 'player')}`} onPress={onBrowse} />;
  if (!isStarted)
    return <Button kind="secondary" icon="search-outline" label="Browse the market" onPress={onBrowse} />;
  if (problem?.code === 'no_captain')
    return <Button icon="ribbon-outline" label="Choose a captain" onPress={onChooseCaptain} />;
  const review = problem ? 'Review transfers' : `Review ${counted(transfers.length, 'transfer')}`;
  return (
    <>
      {problem && <Notice message={problem.message} />}
      <Button label={isFirstPick ? 'Review team' : review} disabled={problem !== null} onPress={onReview} />
    </>
  );
}
