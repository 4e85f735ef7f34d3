import { File } from 'expo-file-system';
import type { Sound } from '@/domain/sounds';
import { keep, soundFolder } from './folder';

/**
 * An imported sound's file, if it is still there. `localUri` is relative to
 * the sound folder, because iOS moves the app's folders on an update.
 */
export function storedFile({ localUri }: Sound) {
  const file = localUri ? new File(soundFolder(), localUri) : undefined;
  return file?.exists ? file : undefined;
}

/** Stores the whole file or none of it, and gives its `localUri`. */
export async function storeFile(source: File, id: string) {
  const folder = soundFolder();
  folder.create({ intermediates: true, idempotent: true });
  try {
    return await keep(source, id);
  } catch (error) {
    const partial = folder.list().find(({ name }) => name.startsWith(`${id}.`));
    partial?.delete();
    throw error;
  }
}
