import type { FileAccess } from '@/platform/fileAccess';

/** A file input replaces the document picker, and a download replaces the share sheet. */
export const browserFileAccess: FileAccess = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(
          file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null,
        );
      });
      input.click();
    }),

  async shareFile({ name, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text]));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  // A browser keeps no copies.
  deleteTemporaryFiles: () => Promise.resolve(),
};
