import './global.css';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PushGatewayContext, type PushGateway } from './features/alerts/PushGateway';
import { Navigation } from './navigation/Navigation';
import { logUncaught } from './shared/diagnostics';
import { useFontsSettled } from './shared/fonts';
import { CrashGuard } from './shared/frame';
import { initialWindowMetrics } from './shared/windowMetrics';
import { DataProvider, useAccountPhase, useSeasonsOpened } from './state';

logUncaught();
void SplashScreen.preventAutoHideAsync();

function Launch() {
  const phase = useAccountPhase();
  const seasonsOpened = useSeasonsOpened();
  const ready = useFontsSettled() && phase !== 'restoring';
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  // The key gives a fresh history, so that Back never crosses a sign-in, a sign-out or a season's end.
  return ready ? (
    <CrashGuard key={phase + seasonsOpened}>
      <Navigation phase={phase} />
    </CrashGuard>
  ) : null;
}

export interface AppProps {
  /** Without one, alerts show only while the app is open. */
  pushGateway?: PushGateway;
}

export function App({ pushGateway }: AppProps) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      <DataProvider>
        <View className="w-full max-w-column flex-1 self-center border-raised bg-page sm:border-x">
          <PushGatewayContext value={pushGateway}>
            <Launch />
          </PushGatewayContext>
        </View>
      </DataProvider>
    </SafeAreaProvider>
  );
}
