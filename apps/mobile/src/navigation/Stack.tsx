import type { ScreenDefinition } from '@/shared/routing';
import { createNativeStackNavigator } from './navigators';
import { screenLayout } from './screenLayout';

const { Navigator, Screen } = createNativeStackNavigator();

const FADE = { animation: 'fade', animationDuration: 200, animationMatchesGesture: true } as const;

/** Starts on the first of `screens`. Each screen draws its own header. */
export function Stack({ screens }: { screens: ScreenDefinition[] }) {
  return (
    <Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
      {screens.map(({ name, title, component, fadesIn }) => (
        <Screen key={name} name={name} component={component} options={{ title, ...(fadesIn && FADE) }} />
      ))}
    </Navigator>
  );
}
