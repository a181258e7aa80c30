import type { WriteStorage } from '@floodlit/client/writes';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const writeStorage: WriteStorage = {
  async read(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    return Object.fromEntries(await AsyncStorage.multiGet(keys));
  },
  set: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
};
