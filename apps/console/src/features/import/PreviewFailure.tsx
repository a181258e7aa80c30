import { IoRefresh } from 'react-icons/io5';
import { Button, Callout } from '@/shared/ui';

export const PreviewFailure = ({ error, onRetry }: { error: Error; onRetry: () => void }) => (
  <>
    <Callout>{error.message}</Callout>
    <Button kind="secondary" icon={IoRefresh} onClick={onRetry}>
      Try again
    </Button>
  </>
);
