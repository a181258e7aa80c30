import { SHIELD } from '@floodlit/client/drawing';
import type { Club } from '@floodlit/league/clubs';
import { memo, useId } from 'react';
import { View } from 'react-native';
import { ClipPath, Defs, G, Path, Svg } from '../svg';
import { Picture, Text } from '../ui';
import { KitPattern } from './KitPattern';

interface Props {
  club: Club;
  size: number;
}

function Shield({ club: { kit, shortName }, size }: Props) {
  const clipId = useId();
  const hasLetters = size >= SHIELD.smallestWithLetters;
  return (
    <>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <ClipPath id={clipId}>
            <Path d={SHIELD.field} />
          </ClipPath>
        </Defs>
        <Path d={SHIELD.outline} fill={kit.primary} />
        <G clipPath={`url(#${clipId})`}>
          <KitPattern kit={kit} transform={SHIELD.patternTransform(hasLetters)} />
        </G>
        {hasLetters && <Path d={SHIELD.rule} fill={kit.secondary} />}
      </Svg>
      {hasLetters && (
        <Text
          weight="heavy"
          allowFontScaling={false}
          className="absolute inset-x-0 top-0 text-center"
          style={{ color: kit.secondary, fontSize: size * 0.24, lineHeight: size * 0.4 }}
        >
          {shortName}
        </Text>
      )}
    </>
  );
}

/** Hidden from screen readers: the club's name always stands beside it. */
export const Crest = memo(function Crest({ club, size }: Props) {
  return (
    <View aria-hidden>
      <Picture uri={club.crestUrl} size={size} fallback={<Shield club={club} size={size} />} />
    </View>
  );
});
