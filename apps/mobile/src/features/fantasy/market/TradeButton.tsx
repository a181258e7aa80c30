import type { FantasyPlayer, FantasyTeam } from '@floodlit/league/fantasy';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/shared/ui';
import { useDraft } from '../data/useDraft';

/** Stages a player's move into or out of the squad, and goes to where it is confirmed. */
export function TradeButton({ player, team }: { player: FantasyPlayer; team: FantasyTeam | null }) {
  const navigation = useNavigation();
  const draft = useDraft(team);
  const isPicked = draft.players.includes(player.memberId);
  const [add, remove] = team ? ['Transfer in', 'Transfer out'] : ['Add to squad', 'Remove from squad'];

  function trade() {
    draft.toggle(player.memberId);
    navigation.navigate('FantasyTransfers', undefined, { pop: true });
  }

  if (player.hasLeft && !isPicked) return null;
  return (
    <Button
      kind={isPicked ? 'secondary' : 'primary'}
      icon={isPicked ? 'remove-outline' : 'add-outline'}
      label={isPicked ? remove : add}
      onPress={trade}
    />
  );
}
