import { useChecking } from '@/state';
import { Callout } from './ui';

/** Why a form's last write wasn't saved, or that the server is being asked whether it was. */
export function SaveStatus({ failure }: { failure?: string }) {
  const checking = useChecking();
  if (failure) return <Callout message={failure} />;
  return checking ? <Callout tone="yellow" icon="time-outline" message={checking} /> : null;
}
