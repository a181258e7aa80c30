import { decimalLabel } from '@floodlit/league/fantasy';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { POSITIONS, useOpen } from '@/shared/football';
import { ClubLine } from '@/shared/football/ClubLine';
import { Sheet } from '@/shared/sheet';
import { Callout, Pill, Touchable, type IconName } from '@/shared/ui';
import { ListRow } from '@/shared/ui/ListRow';
import { usePastSeason } from '@/state';
import type { Footballer } from '../data/roster';
import type { Outlook } from '../data/useOutlook';
import { playerFigures } from './figures';
import { FigureStrip } from './FigureStrip';
import { OutlookLine, spokenOutlook } from './OutlookLine';
import type { SheetControl } from './useSheet';

export interface PlayerAction {
  title: string;
  detail?: string;
  icon: IconName;
  onPress: () => void;
}

export const saleAction = (price: number, onPress: () => void): PlayerAction => ({
  title: 'Transfer out',
  detail: `Sells for ${decimalLabel(price)}`,
  icon: 'swap-horizontal-outline',
  onPress,
});

interface Props extends SheetControl {
  footballer: Footballer;
  outlook?: Outlook;
  /** Each closes the sheet. */
  actions?: (PlayerAction | false)[];
  /** Takes the place of the player's figures. */
  children?: ReactNode;
}

/** What a tap on a shirt opens. */
export function PlayerSheet({
  footballer: { id, name, club, listing, hasLeft },
  outlook: { opponents = [], doubt } = {},
  actions = [],
  children,
  ...control
}: Props) {
  const navigation = useNavigation();
  const open = useOpen();
  const past = usePastSeason();
  const closeThen = (act: () => void) => () => {
    control.onClose();
    act();
  };
  const profile: PlayerAction = {
    title: 'Player profile',
    icon: 'stats-chart-outline',
    onPress: () => (past ? open.player(id) : navigation.navigate('FantasyPlayer', { id })),
  };
  const offered = [...actions, listing && profile].filter((action) => !!action);
  return (
    <Sheet title={name} {...control}>
      {listing && club && (
        <View className="-mt-1 flex-row flex-wrap items-center gap-2">
          <Pill label={POSITIONS[listing.position].name} tone={POSITIONS[listing.position].tone} />
          <Touchable
            label={club.name}
            onPress={closeThen(() => open.club(club.id))}
            className="-my-3 max-w-full justify-center"
          >
            <ClubLine club={club} large />
          </Touchable>
          {opponents.length > 0 && (
            <View accessible role="img" aria-label={spokenOutlook({ opponents })}>
              <OutlookLine opponents={opponents} />
            </View>
          )}
        </View>
      )}
      {hasLeft && (
        <Callout tone="yellow" message="This player has left the league, and scores no more points." />
      )}
      {doubt && !hasLeft && <Callout tone="yellow" message={doubt} />}
      {children ??
        (listing && <FigureStrip figures={playerFigures(listing)} className="rounded-2xl bg-page" />)}
      <View className="-mx-3">
        {offered.map(({ onPress, ...row }) => (
          <ListRow key={row.title} {...row} onPress={closeThen(onPress)} />
        ))}
      </View>
    </Sheet>
  );
}
