import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseJson } from '@/domain/json';

/** A value that a glance needs after a restart. Losing it loses nothing of the user's. */
export function memo<T>(name: string) {
  const key = `glance:${name}`;
  return {
    read: async () =>
      parseJson((await AsyncStorage.getItem(key)) ?? '') as T | undefined,
    write: (value: T) => AsyncStorage.setItem(key, JSON.stringify(value)),
  };
}
