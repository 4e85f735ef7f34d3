import { Linking } from 'react-native';
import { soundFileName } from '@/domain/soundFiles';
import type { AlertSystem } from './types';

/** iOS, which finds a sound by its bare name in the bundle or Library/Sounds. */
export const system: AlertSystem = {
  isExact: async () => true,
  openSettings: () => Linking.openSettings(),
  ringOf: (sound) => ({ file: soundFileName(sound) }),
};
