import { logger } from '@floodlit/client/log';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const appVersion = () => Constants.expoConfig?.version;

export const releaseName = () => appVersion();

export const systemName = () => `${Platform.OS} ${Platform.Version}`;

/** Adds to the log what no code caught. */
export function logUncaught() {
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logger.error('Uncaught error', error);
    handle(error, isFatal);
  });
}
