import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { BackupFiles } from './types';

export function createBackupFiles(): BackupFiles {
  return {
    shareFile: async (fileName, contents) => {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      await file.write(contents);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
    pickFile: async () => {
      // Cloud drives report unreliable MIME types, so every type is offered.
      const { assets } = await getDocumentAsync();
      if (!assets) return null;
      const file = new File(assets[0].uri);
      return { sizeBytes: file.size, readText: () => file.text() };
    },
  };
}
