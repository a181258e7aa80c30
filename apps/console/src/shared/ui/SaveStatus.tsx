import { IoTimeOutline } from 'react-icons/io5';
import { useChecking } from '@/state';
import { Notice } from './tinted';

/** Why a form's last write wasn't saved, or that the server is being asked whether it was. */
export function SaveStatus({ failure, busy }: { failure?: string; busy: boolean }) {
  const checking = useChecking();
  if (failure) return <Notice>{failure}</Notice>;
  if (!busy || !checking) return null;
  return (
    <Notice tone="yellow" icon={IoTimeOutline}>
      {checking}
    </Notice>
  );
}
