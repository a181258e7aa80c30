import { KIT_PATTERNS } from '@floodlit/client/drawing';
import type { Kit } from '@floodlit/league/clubs';
import { Path } from '../svg';

export function KitPattern({ kit, transform }: { kit: Kit; transform: string }) {
  return <Path d={KIT_PATTERNS[kit.pattern]} fill={kit.secondary} transform={transform} />;
}
