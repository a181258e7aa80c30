import { captainMultiplier, type Captains, type FantasyChip } from '@floodlit/league/fantasy';
import { shortNameOf } from '@floodlit/league/timeline';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { POSITIONS } from '@/shared/football';
import { LetterBadge } from '@/shared/football/LetterBadge';
import { Pop } from '@/shared/motion';
import { Text, Touchable } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';
import type { Footballer } from '../data/roster';
import type { Outlook, RatedOpponent } from '../data/useOutlook';
import { OpponentTag, spokenOutlook } from './OutlookLine';
import { Shirt } from './Shirt';

const SHIRT = 50;
/** Below this, four tokens abreast have no room for a position beside the price. */
const ROOM_FOR_POSITIONS = 300;
const TOKEN = 'max-w-[84px] flex-1 items-center';

export interface Token {
  footballer: Footballer;
  /** A price, points, or the opponent still to be played. */
  figure: string;
  spoken: string;
  /** Lights the figure up, and leaves out the position. */
  look?: 'live' | 'plain';
  /** 2 or 3 for the captain, or for a vice-captain who has taken over. */
  multiplier?: number;
  armband?: 'captain' | 'vice' | null;
  outlook?: Outlook;
  move?: 'in' | 'out';
  onPress: () => void;
}

/** For a squad whose week has yet to lock. */
export function armbandOf(
  id: string,
  { captainId, viceCaptainId }: Captains,
  chip: FantasyChip | null,
): Partial<Token> {
  if (id === captainId) return { armband: 'captain', multiplier: captainMultiplier(chip) };
  return { armband: id === viceCaptainId ? 'vice' : null };
}

function badgeOf(armband: Token['armband'], multiplier: number) {
  if (armband === 'vice') {
    return multiplier > 1
      ? { label: `V×${multiplier}`, spoken: 'vice-captain, acting as captain' }
      : { label: 'V', spoken: 'vice-captain' };
  }
  if (multiplier > 2) return { label: '×3', spoken: 'triple captain' };
  if (multiplier > 1) return { label: 'C', spoken: 'captain' };
  return armband && { label: 'C', spoken: 'captain, did not play' };
}

function Opponents({ opponents }: { opponents: RatedOpponent[] }) {
  return (
    <View className="flex-row flex-wrap justify-center gap-px bg-raised">
      {opponents.map((rated, place) => (
        <OpponentTag key={place} {...rated} bare={opponents.length > 1} className="grow" />
      ))}
      {opponents.length === 0 && (
        <Text variant="caption" tone="secondary" className="text-center">
          No match
        </Text>
      )}
    </View>
  );
}

export function ShirtToken({
  footballer: { name, club, listing, hasLeft },
  figure,
  spoken,
  look,
  multiplier = 1,
  armband,
  outlook,
  move,
  onPress,
}: Token) {
  const position = listing && POSITIONS[listing.position];
  const badge = badgeOf(armband, multiplier);
  const isCramped = useIsNarrow(ROOM_FOR_POSITIONS);
  const isSold = move === 'out';
  const label = [
    name,
    position?.name,
    hasLeft && 'has left',
    badge?.spoken,
    move && `transferred ${move}`,
    spoken,
    outlook && !hasLeft && spokenOutlook(outlook),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable label={label} onPress={onPress} className={TOKEN} testID="fantasy-shirt">
      <View className="-mb-1.5">
        <Shirt kit={isSold ? undefined : club?.kit} size={SHIRT} plus={isSold} />
        {badge && (
          <LetterBadge
            label={badge.label}
            tone={multiplier > 1 ? 'lime' : 'white'}
            className="absolute -right-2.5 top-0"
          />
        )}
        {move === 'in' && <LetterBadge label="IN" tone="cyan" className="absolute -left-2.5 top-0" />}
        {outlook?.doubt && <LetterBadge label="!" tone="yellow" className="absolute -left-2 bottom-2" />}
      </View>
      <View className="w-full overflow-hidden rounded-lg">
        <View className={clsx('px-0.5 py-0.5', isSold || hasLeft ? 'bg-secondary' : 'bg-white')}>
          <Text variant="caption" weight="bold" tone="page" numberOfLines={1} className="text-center">
            {shortNameOf(listing ?? { name })}
          </Text>
        </View>
        <View
          className={clsx(
            'flex-row flex-wrap justify-center gap-x-1 py-0.5',
            look === 'live' ? 'bg-lime' : 'bg-page',
          )}
        >
          {!look && !isCramped && (
            <Text variant="caption" weight="bold" tone={hasLeft ? 'yellow' : position?.tone}>
              {hasLeft ? 'Left' : listing?.position}
            </Text>
          )}
          <Pop trigger={look === 'live' ? figure : null}>
            <Text variant="caption" weight="bold" tone={look === 'live' ? 'page' : 'white'}>
              {figure}
            </Text>
          </Pop>
        </View>
        {outlook?.opponents && <Opponents opponents={outlook.opponents} />}
      </View>
    </Touchable>
  );
}

export function VacantToken({ onPress }: { onPress: () => void }) {
  return (
    <Touchable label="Add a player" onPress={onPress} className={clsx(TOKEN, 'gap-1 pb-2')}>
      <Shirt kit={undefined} size={SHIRT} plus />
      <View className="rounded-lg bg-page px-3 py-0.5">
        <Text variant="caption" weight="bold">
          Add
        </Text>
      </View>
    </Touchable>
  );
}
