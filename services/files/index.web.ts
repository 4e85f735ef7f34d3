import { getDocumentAsync } from 'expo-document-picker';
import { MINUTE } from '@/domain/calendar';
import type { FileService } from '../interfaces/files';

export const files: FileService = {
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return (
      file && { name: file.name, bytes: file.size, text: () => file.text() }
    );
  },
  async share(name, type, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
  },
};
