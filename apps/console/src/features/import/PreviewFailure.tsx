import { IoRefresh } from 'react-icons/io5';
import { Button, Notice } from '@/shared/ui';

export const PreviewFailure = ({ error, onRetry }: { error: Error; onRetry: () => void }) => (
  <>
    <Notice>{error.message}</Notice>
    <Button kind="secondary" icon={IoRefresh} onClick={onRetry}>
      Try again
    </Button>
  </>
);
