import { IoTimeOutline } from 'react-icons/io5';
import { useChecking } from '@/state';
import { Callout } from './tinted';

/** Why a form's last write wasn't saved, or that the server is being asked whether it was. */
export function SaveStatus({ failure, busy }: { failure?: string; busy: boolean }) {
  const checking = useChecking();
  if (failure) return <Callout>{failure}</Callout>;
  if (!busy || !checking) return null;
  return (
    <Callout tone="yellow" icon={IoTimeOutline}>
      {checking}
    </Callout>
  );
}
