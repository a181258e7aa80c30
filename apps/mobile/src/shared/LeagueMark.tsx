import type { LeagueIdentity } from '@floodlit/league/identity';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon, Text } from './ui';
import { Picture } from './ui/Picture';
import { useIsNarrow } from './useIsNarrow';

type Props = Partial<Pick<LeagueIdentity, 'name' | 'logoUrl'>> & { className?: string };

/** The league's own logo and name, as far as it has them. */
export function LeagueMark({ name, logoUrl, className }: Props) {
  const isNarrow = useIsNarrow();
  if (!name && !logoUrl) return null;
  const size = isNarrow ? 24 : 36;
  return (
    <View testID="league-mark" className={clsx('flex-row items-center gap-3', className)}>
      {logoUrl && (
        // On white, as in e-mails: most logos are drawn for paper.
        <View aria-hidden className="rounded-xl bg-white p-1">
          <Picture
            uri={logoUrl}
            size={size}
            fallback={<Icon name="trophy-outline" size={size} tone="page" />}
          />
        </View>
      )}
      <Text variant={isNarrow ? 'label' : 'body'} weight="bold" className="shrink">
        {name}
      </Text>
    </View>
  );
}
