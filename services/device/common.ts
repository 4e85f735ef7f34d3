import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** A browser's own `randomUUID` works only on a secure origin. */
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });

export function after(ms: number, task: () => void) {
  const timer = setTimeout(task, ms);
  return () => clearTimeout(timer);
}
