import { Directory, File, Paths } from 'expo-file-system';

export const soundFolder = () => new Directory(Paths.document, 'sounds');

/** Puts a checked file where alerts can ring it, and gives its name there. */
export async function keep(source: File, id: string) {
  const name = id + source.extension;
  await source.copy(new File(soundFolder(), name));
  return name;
}
