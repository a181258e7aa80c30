import { createElement } from 'react';
import { defineScreen } from '@/shared/routing';
import { HomeScreen, type LaterParts } from './HomeScreen';

declare module '@/shared/routing' {
  interface TabParams {
    Home: undefined;
  }
}

export const homeScreenWith = (parts: LaterParts) =>
  defineScreen({
    name: 'Home',
    path: '',
    title: 'Home',
    component: function Home() {
      return createElement(HomeScreen, parts);
    },
  });
