import { Directory, File, Paths } from 'expo-file-system';
import { Refusal } from '@/domain/refusal';
import { SoundConverter } from '@/modules/sound-converter';

/** Besides the bundle, iOS looks only here for an alert's sound. */
export const soundFolder = () =>
  new Directory(Paths.document.parentDirectory, 'Library', 'Sounds');

export async function keep(source: File, id: string) {
  if (SoundConverter) {
    // A WAV is converted too, as it may hold an encoding that alerts can't play.
    const target = new File(soundFolder(), `${id}.caf`);
    await SoundConverter.writeCaf(source.uri, target.uri);
    return target.name;
  }
  if (source.extension !== '.wav') {
    throw new Refusal('This version of Kettletime can import only WAV files.');
  }
  const target = new File(soundFolder(), `${id}.wav`);
  await source.copy(target);
  return target.name;
}
