import { kitGlow } from '@floodlit/client/drawing';
import { withAlpha } from '@floodlit/client/theme';
import type { Club } from '@floodlit/league/clubs';
import type { ReactNode } from 'react';
import { Gradient } from '../ui';

interface Props {
  club: Club;
  /** Dies away toward the bottom. A header's glow stays even, so that one under it joins without a seam. */
  fades?: boolean;
  className?: string;
  children: ReactNode;
}

export function ClubGlow({ club: { kit }, fades, ...props }: Props) {
  const glow = kitGlow(kit);
  return <Gradient colors={[glow, fades ? withAlpha(kit.primary, 0) : glow]} {...props} />;
}
