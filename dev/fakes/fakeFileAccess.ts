import type { FileAccess, PickedFile, SharedFile } from '@/platform/fileAccess';

export interface FakeFileAccess extends FileAccess {
  /** Every file passed to the share sheet since temporary files were last deleted. */
  sharedFiles: SharedFile[];
  /** What the picker returns; null means that the user cancels. */
  fileToPick: PickedFile | null;
}

export function createPickedFile(name: string, text: string): PickedFile {
  return { name, sizeBytes: new TextEncoder().encode(text).length, readText: async () => text };
}

export function createFakeFileAccess(): FakeFileAccess {
  const files: FakeFileAccess = {
    sharedFiles: [],
    fileToPick: null,
    pickFile: async () => files.fileToPick,
    async shareFile(file) {
      files.sharedFiles.push(file);
    },
    async deleteTemporaryFiles() {
      files.sharedFiles = [];
    },
  };
  return files;
}
