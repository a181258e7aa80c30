import { colors, withAlpha } from '@floodlit/client/theme';
import type { Kit } from '@floodlit/league/clubs';
import { memo, useId } from 'react';
import { KitPattern } from '@/shared/football/KitPattern';
import { ClipPath, Defs, G, Path, Svg } from '@/shared/svg';

const OUTLINE = 'M36 5Q50 19 64 5l20 9 15 24-16 10-7-9v56H24V39l-7 9L1 38l15-24z';
const BODY = 'M36 5Q50 19 64 5l12 5.4V95H24V10.4z';
const PLUS = 'M50 40v26M37 53h26';

interface Props {
  /** Without one, the shirt is an empty outline. */
  kit: Kit | undefined;
  size: number;
  /** Marks an empty shirt as a place to fill. */
  plus?: boolean;
}

export const Shirt = memo(function Shirt({ kit, size, plus }: Props) {
  const clipId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-1 0 102 100">
      <Path d={OUTLINE} fill={kit?.primary ?? withAlpha(colors.black, 0.3)} />
      {kit && (
        <>
          <Defs>
            <ClipPath id={clipId}>
              <Path d={BODY} />
            </ClipPath>
          </Defs>
          <G clipPath={`url(#${clipId})`}>
            <KitPattern
              kit={kit}
              transform={
                kit.pattern === 'chevron'
                  ? 'translate(24 26) scale(0.52 0.6)'
                  : 'translate(24 4) scale(0.52 0.92)'
              }
            />
          </G>
        </>
      )}
      <Path
        d={OUTLINE}
        fill="none"
        stroke={withAlpha(colors.white, kit ? 0.35 : 0.6)}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeDasharray={kit ? undefined : '7 6'}
      />
      {plus && <Path d={PLUS} stroke={colors.lime} strokeWidth={5} strokeLinecap="round" />}
    </Svg>
  );
});
