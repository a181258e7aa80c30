import { defineScreen } from '@/shared/routing';
import { MatchScreen, type Centre } from './MatchScreen';

declare module '@/shared/routing' {
  interface ScreenParams {
    Match: { id: string };
  }
}

/** The score and the timeline are in the first download. Navigation supplies the parts that come later. */
export const matchScreenWith = (centre: Centre) =>
  defineScreen({
    name: 'Match',
    path: 'match/:id',
    title: 'Match',
    component: function Match({ route }) {
      return <MatchScreen id={route.params.id} centre={centre} />;
    },
  });
