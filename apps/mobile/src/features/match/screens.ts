import { defineScreen } from '@/shared/routing';
import { MatchScreen } from './MatchScreen';

declare module '@/shared/routing' {
  interface ScreenParams {
    Match: { id: string };
  }
}

export const matchScreen = defineScreen({
  name: 'Match',
  path: 'match/:id',
  title: 'Match',
  component: MatchScreen,
});
