import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../interfaces/storage';

export const storage: KeyValueStore = {
  ...AsyncStorage,
  // One call, where the library makes one for each key.
  getAllKeys: async () => Object.keys(localStorage),
  watch(onChange) {
    window.addEventListener('storage', ({ key }) => onChange(key ?? undefined));
    // A page restored by Back heard nothing while it was away.
    window.addEventListener('pageshow', ({ persisted }) => {
      if (persisted) onChange();
    });
  },
};
