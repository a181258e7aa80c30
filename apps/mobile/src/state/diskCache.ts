import { createDiskCache } from '@floodlit/client/reads';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const diskCache = createDiskCache(AsyncStorage);
