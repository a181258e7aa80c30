import type { Season } from '@floodlit/league/seasons';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import { useLeague, usePastSeason } from '@/state';
import { Sheet } from '../sheet';
import { Icon, Pill, Text, Touchable } from '../ui';
import { useSeasons } from './useSeasons';

function SeasonOption({
  season,
  isShown,
  onPress,
}: {
  season: Season;
  isShown: boolean;
  onPress: () => void;
}) {
  const isCurrent = season.state === 'current';
  return (
    <Touchable
      role="radio"
      label={isCurrent ? `${season.name}, current season` : season.name}
      aria-checked={isShown}
      onPress={onPress}
      className={clsx(
        'flex-row items-center gap-3 rounded-xl border p-3',
        isShown ? 'border-lime bg-lime/13' : 'border-raised bg-page',
      )}
    >
      <Icon name={isShown ? 'radio-button-on' : 'radio-button-off'} tone={isShown ? 'lime' : 'quiet'} />
      <Text weight="semibold" tone={isShown ? 'lime' : 'white'} className="flex-1">
        {season.name}
      </Text>
      {isCurrent && <Pill label="Current" />}
    </Touchable>
  );
}

function SeasonPicker({ seasons }: { seasons: Season[] }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const league = useLeague();
  const past = usePastSeason();
  const name = past?.name ?? league.season;
  const tone = past ? 'lime' : 'white';

  function pick({ id, state }: Season) {
    setIsOpen(false);
    navigation.dispatch(CommonActions.setParams({ season: state === 'current' ? undefined : id }));
  }

  return (
    <>
      <Touchable
        label={`Season ${name}, choose another`}
        onPress={() => setIsOpen(true)}
        className="shrink justify-center"
      >
        <View
          className={clsx(
            'flex-row items-center gap-1 rounded-full border py-1.5 pl-3 pr-2',
            past ? 'border-lime bg-lime/13' : 'border-raised bg-card',
          )}
        >
          <Text variant="label" weight="semibold" tone={tone} numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Icon name="chevron-down" size={14} tone={tone} />
        </View>
      </Touchable>
      <Sheet open={isOpen} title="Choose a season" onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label="Season" className="gap-2">
          {seasons.map((season) => (
            <SeasonOption
              key={season.id}
              season={season}
              isShown={past ? season.id === past.id : season.state === 'current'}
              onPress={() => pick(season)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

/** The season picker once there are two seasons, and until then this note. It sets the screen's `season` param. */
export function useSeasonAside(note?: string) {
  const seasons = useSeasons() ?? [];
  return seasons.length > 1 ? <SeasonPicker seasons={seasons} /> : note;
}
