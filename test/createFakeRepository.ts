import { createMemoryStorage, openMemoryAdapter } from '../dev/storage/memoryStorage';
import { openDatabase } from '../src/store/database/openDatabase';
import { createRepository, type Repository } from '../src/store/Repository';

export interface FakeRepository extends Repository {
  /** Lets `successCount` writes pass, then makes one write throw and change nothing. */
  failNextWrite: (successCount?: number) => void;
  /** Makes every write throw while `isFull` is true. */
  setStorageFull: (isFull: boolean) => void;
  getWriteCount: () => number;
}

/** Returns the app's repository on in-memory storage, with failure injection. */
export async function createFakeRepository(): Promise<FakeRepository> {
  let writeCount = 0;
  let failingWriteNumber = 0;
  let isStorageFull = false;

  function beginWrite() {
    writeCount += 1;
    if (isStorageFull || writeCount === failingWriteNumber)
      throw new Error(`Injected failure of write ${writeCount}`);
  }

  const storage = createMemoryStorage();
  const database = await openDatabase(openMemoryAdapter, storage);
  const write = database.write.bind(database);
  database.write = async work => {
    beginWrite();
    return write(work);
  };

  const repository = createRepository(database, {
    ...storage,
    set(key, value) {
      if (key === 'settings') beginWrite();
      storage.set(key, value);
    },
  });

  return {
    ...repository,
    failNextWrite(successCount = 0) {
      failingWriteNumber = writeCount + successCount + 1;
    },
    setStorageFull(isFull) {
      isStorageFull = isFull;
    },
    getWriteCount: () => writeCount,
  };
}
