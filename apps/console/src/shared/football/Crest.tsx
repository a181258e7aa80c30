import { KIT_PATTERNS, SHIELD } from '@floodlit/client/drawing';
import type { Club } from '@floodlit/league/clubs';
import { useId } from 'react';
import { Picture } from '../ui';

export function Crest({
  club: { kit, shortName, crestUrl },
  size,
}: {
  club: Pick<Club, 'kit' | 'shortName' | 'crestUrl'>;
  size: number;
}) {
  const clipId = useId();
  const hasLetters = size >= SHIELD.smallestWithLetters;
  return (
    <Picture url={crestUrl} size={size} className="object-contain">
      <svg viewBox="0 0 100 100" fill={kit.secondary}>
        <clipPath id={clipId}>
          <path d={SHIELD.field} />
        </clipPath>
        <path d={SHIELD.outline} fill={kit.primary} />
        <g clipPath={`url(#${clipId})`}>
          <path d={KIT_PATTERNS[kit.pattern]} transform={SHIELD.patternTransform(hasLetters)} />
        </g>
        {hasLetters && (
          <>
            <path d={SHIELD.rule} />
            <text x={50} y={29} textAnchor="middle" fontSize={24} fontWeight={800}>
              {shortName}
            </text>
          </>
        )}
      </svg>
    </Picture>
  );
}
