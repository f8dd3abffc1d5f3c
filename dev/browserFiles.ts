import type { ReadableFile } from '../src/domain/backup/readBackup';
import type { Files } from '../src/services/Services';

function createReadableFile(file: File): ReadableFile {
  return {
    byteCount: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

function downloadFile(file: File): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  return Promise.resolve();
}

/** A download stands in for the share sheet, and a file input for the document picker. */
export const browserFiles: Files = {
  deleteTemporaryFiles: () => Promise.resolve(),

  createTemporaryFile(fileName) {
    const parts: string[] = [];
    return Promise.resolve({
      appendText: text => Promise.resolve(void parts.push(text)),
      openShareSheet: () => downloadFile(new File(parts, fileName, { type: 'application/json' })),
    });
  },

  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => resolve(input.files?.[0] ? createReadableFile(input.files[0]) : null);
      input.click();
    }),
};
