import { decimalLabel, withPost, type FantasyTeam } from '@floodlit/league/fantasy';
import { Text } from '@/shared/ui';
import { useRoster, type Footballer } from '../data/roster';
import type { Drafting } from '../data/useDraft';
import { useOutlook } from '../data/useOutlook';
import { PlayerSheet, saleAction, type PlayerAction } from '../parts/PlayerSheet';
import { armbandOf, type Token } from '../parts/ShirtToken';
import { SquadPitch } from '../parts/SquadPitch';
import { useSheet } from '../parts/useSheet';

interface Props {
  draft: Drafting;
  team: FantasyTeam | null;
  onBrowse: () => void;
  onReplace: () => void;
}

export function DraftPitch({ draft, team, onBrowse, onReplace }: Props) {
  const { players, outIds, inIds, captainId, viceCaptainId, transfers, priceOf, toggle } = draft;
  const { footballerOf } = useRoster();
  const outlookOf = useOutlook();
  const sheet = useSheet<Footballer>();
  const unreplaced = outIds.filter((id) => transfers.every(({ outId }) => outId !== id));

  function sell(id: string) {
    toggle(id);
    if (players.length <= draft.squadSize) onReplace();
  }

  function actionsFor({ id }: Footballer): (PlayerAction | false)[] {
    if (outIds.includes(id)) {
      return [
        { title: 'Find a replacement', icon: 'search-outline', onPress: onReplace },
        { title: 'Keep in squad', icon: 'arrow-undo-outline', onPress: () => toggle(id) },
      ];
    }
    // Since the sheet opened, the deadline or another phone may have taken them out of the squad.
    if (!players.includes(id)) return [];
    return [
      inIds.includes(id)
        ? { title: 'Remove', icon: 'remove-outline', onPress: () => toggle(id) }
        : saleAction(priceOf(id), () => sell(id)),
      draft.isStarted &&
        id !== captainId && {
          title: 'Make captain',
          icon: 'ribbon-outline',
          onPress: () => draft.appoint(withPost(draft, 'captainId', id)),
        },
      draft.isStarted &&
        captainId !== null &&
        id !== captainId &&
        id !== viceCaptainId && {
          title: 'Make vice-captain',
          icon: 'shield-outline',
          onPress: () => draft.appoint(withPost(draft, 'viceCaptainId', id)),
        },
    ];
  }

  function tokenOf(id: string, move?: Token['move']): Token {
    const footballer = footballerOf(id);
    const price = decimalLabel(priceOf(id));
    return {
      footballer,
      figure: move === 'out' ? 'Out' : price,
      spoken: price,
      ...armbandOf(id, draft, team?.activeChip ?? null),
      outlook: outlookOf(footballer),
      move,
      onPress: () => sheet.show(footballer),
    };
  }

  return (
    <>
      <SquadPitch
        tokens={[
          ...players.map((id) => tokenOf(id, team && inIds.includes(id) ? 'in' : undefined)),
          ...unreplaced.map((id) => tokenOf(id, 'out')),
        ]}
        vacancies={{ count: draft.squadSize - players.length - unreplaced.length, onPress: onBrowse }}
      />
      <Text variant="caption" tone="secondary" className="text-center">
        {team
          ? 'Tap a player to sell. Nothing changes until you confirm.'
          : 'Any mix of positions and clubs will do.'}
      </Text>
      {sheet.subject && (
        <PlayerSheet
          footballer={sheet.subject}
          outlook={outlookOf(sheet.subject)}
          actions={actionsFor(sheet.subject)}
          {...sheet.control}
        />
      )}
    </>
  );
}
