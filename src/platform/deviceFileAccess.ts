import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileAccess, SharedFile } from './fileAccess';

const EXPORT_DIRECTORY_NAME = 'Exports';
/** expo-document-picker copies each picked file into this cache directory. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

const FILE_TYPES: Record<SharedFile['type'], { mimeType: string; UTI: string }> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export const deviceFileAccess: FileAccess = {
  async pickFile() {
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    // Providers report CSV and JSON under many MIME types, so the content decides.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
  },

  async shareFile({ name, type, text }) {
    // Before sharing, not after: on Android the receiving app may read the file after the sheet closes.
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, FILE_TYPES[type]);
  },

  async deleteTemporaryFiles() {
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  },
};
