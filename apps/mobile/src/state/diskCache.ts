import { createDiskCache } from '@floodlit/client/reads';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

// An app leaves the foreground before it is closed or killed.
export const diskCache = createDiskCache(AsyncStorage, { mayWait: () => AppState.currentState === 'active' });
AppState.addEventListener('change', diskCache.flush);
