import { isRefusedWith, troubleOf, type Trouble } from '@floodlit/client/http';
import { useAction } from '@floodlit/hooks/writes';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

export const TROUBLE_ICONS: Record<Trouble, IconName> = {
  no_connection: 'cloud-offline-outline',
  server_trouble: 'warning-outline',
  bad_answer: 'warning-outline',
  app_too_old: 'arrow-up-circle-outline',
};

export function ErrorState({ error, onRetry }: { error: Error; onRetry: () => unknown }) {
  const retry = useAction(onRetry);
  if (isRefusedWith(error, 404))
    return <EmptyState icon="search-outline" title="Not found" message={error.message} />;
  return (
    <EmptyState
      icon={TROUBLE_ICONS[troubleOf(error) ?? 'server_trouble']}
      tone="yellow"
      title="This didn't load"
      message={error.message}
      action={
        <Button
          kind="secondary"
          icon="refresh-outline"
          label="Try again"
          busy={retry.busy}
          onPress={retry.run}
        />
      }
    />
  );
}
