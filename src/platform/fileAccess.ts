export interface PickedFile {
  name: string;
  /** Known before reading, so that a caller can refuse an oversized file. */
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface SharedFile {
  name: string;
  type: 'csv' | 'json';
  text: string;
}

export interface FileAccess {
  /** Opens the document picker. Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes a temporary file and opens the share sheet. Also resolves when the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that picking and sharing left in the app's cache. */
  deleteTemporaryFiles(): Promise<void>;
}
