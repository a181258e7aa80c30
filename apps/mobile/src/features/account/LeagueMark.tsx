import { accountRoutes } from '@floodlit/league/accounts';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { LeagueLogo } from '@/shared/LeagueLogo';
import { Text } from '@/shared/ui';
import { useRead } from '@/state';

/** The league's own logo and name, as far as it has them. */
export function LeagueMark({ centered }: { centered?: boolean }) {
  const { name, logoUrl } = useRead(accountRoutes.about).data ?? {};
  if (!name && !logoUrl) return null;
  return (
    <View
      testID="league-mark"
      className={clsx('flex-row items-center gap-3', centered ? 'justify-center' : 'pt-2')}
    >
      {logoUrl && <LeagueLogo url={logoUrl} />}
      <Text variant="section" className={clsx('shrink', centered && !logoUrl && 'text-center')}>
        {name}
      </Text>
    </View>
  );
}
