import { defineScreen } from '@/shared/routing';
import { HomeScreen } from './HomeScreen';

declare module '@/shared/routing' {
  interface TabParams {
    Home: undefined;
  }
}

export const homeScreen = defineScreen({ name: 'Home', path: '', title: 'Home', component: HomeScreen });
