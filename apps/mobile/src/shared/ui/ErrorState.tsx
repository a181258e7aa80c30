import { isRefusedWith } from '@floodlit/client/http';
import { useAction } from '../useAction';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: Error; onRetry: () => unknown }) {
  const retry = useAction(onRetry);
  if (isRefusedWith(error, 404))
    return <EmptyState icon="search-outline" title="Not found" message={error.message} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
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
