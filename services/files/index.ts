import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService } from '../interfaces/files';

export const files: FileService = {
  async pick() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    // On iOS, `file.text()` throws at the first byte that is not UTF-8.
    const text = async () => new TextDecoder().decode(await file.bytes());
    return { name: asset.name, bytes: file.size, text };
  },
  async share(name, mimeType, text) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
