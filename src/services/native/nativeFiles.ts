import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  pickFile,
  read,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';

import type { Files } from '../Services';
import { shareFile } from './shareFile';

/** Android can share a file only from the cache directory. */
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/backups`;

async function deleteTemporaryFiles(): Promise<void> {
  if (await exists(TEMPORARY_DIRECTORY)) await unlink(TEMPORARY_DIRECTORY);
}

/** Deletes the previous file only now, because a share target reads it after the sheet closes. */
async function createTemporaryPath(fileName: string): Promise<string> {
  await deleteTemporaryFiles();
  await mkdir(TEMPORARY_DIRECTORY);
  return `${TEMPORARY_DIRECTORY}/${fileName}`;
}

export const nativeFiles: Files = {
  deleteTemporaryFiles,

  async createTemporaryFile(fileName) {
    const path = await createTemporaryPath(fileName);
    return {
      appendText: text => appendFile(path, text),
      openShareSheet: () => shareFile(`file://${path}`),
    };
  },

  async pickFile() {
    const [uri] = await pickFile();
    if (uri === undefined) return null;
    // On iOS the picker returns a bookmark:// URI, which can be copied but not read.
    const path = await createTemporaryPath('restore.json');
    await copyFile(uri, path);
    const { size } = await stat(path);
    return {
      byteCount: size,
      readBytes: async (offset, length) => fromBase64(await read(path, length, offset, 'base64')),
    };
  },
};
