import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../interfaces/storage';

export const storage: KeyValueStore = AsyncStorage;
