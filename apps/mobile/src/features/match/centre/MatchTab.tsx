import { MatchTable } from '@/features/table';
import { Lineups } from './Lineups';
import { Preview } from './Preview';
import type { ShownMatch } from './shownMatch';

const VIEWS = { preview: Preview, lineups: Lineups, table: MatchTable };

export function MatchTab({ tab, ...shown }: ShownMatch & { tab: keyof typeof VIEWS }) {
  const Content = VIEWS[tab];
  return <Content {...shown} />;
}
