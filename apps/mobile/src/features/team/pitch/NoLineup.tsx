import { EmptyState } from '@/shared/ui';

export function NoLineup() {
  return (
    <EmptyState
      icon="shirt-outline"
      tone="yellow"
      title="No lineup was submitted"
      message="Lineups lock at kick-off. Give yours to the league admin, and it will show here as soon as they enter it."
    />
  );
}
