import { createElement } from 'react';
import { defineScreen } from '@/shared/routing';
import { HomeScreen } from './HomeScreen';
import type { LaterCards } from './MatchdayView';

declare module '@/shared/routing' {
  interface TabParams {
    Home: undefined;
  }
}

export const homeScreenWith = (cards: LaterCards) =>
  defineScreen({
    name: 'Home',
    path: '',
    title: 'Home',
    component: function Home() {
      return createElement(HomeScreen, cards);
    },
  });
