import type { SqlDatabase } from '../src/storage/sqlDatabase';
import { createSqlJsDatabase } from '../test/sqlJsDatabase';

const INDEXED_DB_NAME = 'longway-preview';
const STORE_NAME = 'files';
const FILE_KEY = 'longway.sqlite';

export interface BrowserDatabase extends SqlDatabase {
  deleteFile(): Promise<void>;
}

function openFileStore(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(INDEXED_DB_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function runTransaction<Result>(
  fileStore: IDBDatabase,
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const transaction = fileStore.transaction(STORE_NAME, 'readwrite');
    const request = createRequest(transaction.objectStore(STORE_NAME));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

/** SQLite in memory. A batch resolves once the database file is stored in IndexedDB. */
export async function openBrowserDatabase(): Promise<BrowserDatabase> {
  const fileStore = await openFileStore();
  const database = await createSqlJsDatabase(
    await runTransaction<Uint8Array | undefined>(fileStore, store => store.get(FILE_KEY)),
  );

  return {
    query: database.query,
    async batch(statements) {
      await database.batch(statements);
      await runTransaction(fileStore, store => store.put(database.exportBytes(), FILE_KEY));
    },
    async deleteFile() {
      const deletion = runTransaction(fileStore, store => store.delete(FILE_KEY));
      // Closing refuses later writes, which would store the file again.
      fileStore.close();
      await deletion;
    },
  };
}
