import type { ReadableFile } from '../src/domain/backup/readBackup';

export function createFakeFiles() {
  const appendText = jest.fn<Promise<void>, [string]>().mockResolvedValue();
  const openShareSheet = jest.fn<Promise<void>, []>().mockResolvedValue();
  return {
    appendText,
    openShareSheet,
    createTemporaryFile: jest.fn(() => Promise.resolve({ appendText, openShareSheet })),
    pickFile: jest.fn<Promise<ReadableFile | null>, []>().mockResolvedValue(null),
    deleteTemporaryFiles: jest.fn<Promise<void>, []>().mockResolvedValue(),
    getWrittenText: () => appendText.mock.calls.flat().join(''),
  };
}
