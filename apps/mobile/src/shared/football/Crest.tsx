import type { Club } from '@floodlit/league/clubs';
import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, G, Path } from 'react-native-svg';
import { Picture, Text } from '../ui';
import { KitPattern } from './KitPattern';

const OUTLINE = 'M17 2h66q9 0 9 9v37c0 25-17 41-42 50C25 89 8 73 8 48V11q0-9 9-9z';
const FIELD = 'M18 6h64q6 0 6 6v36c0 22-15 37-38 45.7C27 85 12 70 12 48V12q0-6 6-6z';
const SMALLEST_WITH_LETTERS = 32;

interface Props {
  club: Club;
  size: number;
}

function Shield({ club: { kit, shortName }, size }: Props) {
  const clipId = useId();
  const hasLetters = size >= SMALLEST_WITH_LETTERS;
  return (
    <>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <ClipPath id={clipId}>
          <Path d={FIELD} />
        </ClipPath>
        <Path d={OUTLINE} fill={kit.primary} />
        <G clipPath={`url(#${clipId})`}>
          <KitPattern kit={kit} transform={hasLetters ? 'translate(0 37) scale(1 0.6)' : 'translate(0 4)'} />
        </G>
        {hasLetters && <Path d="M12 36h76v2H12z" fill={kit.secondary} />}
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
