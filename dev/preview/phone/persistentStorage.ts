import {clear, createStore, del, entries, get, set} from 'idb-keyval';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {createEmitter} from '../../fakes/createEmitter';
import {createFakeDatabase} from '../../fakes/fakeDatabase';
import {createFakeFileStorage} from '../../fakes/fakeFileStorage';

const DATABASE_KEY = 'database';
const databaseStore = createStore('runsheet-database', 'values');
const fileStore = createStore('runsheet-files', 'values');

export const commitEvents = createEmitter();

/** Opens the database and files on IndexedDB, so that a page reload acts as process death. */
export async function openPersistentStorage() {
  return {
    database: await createFakeDatabase({
      wasmUrl,
      initialBytes: await get<Uint8Array>(DATABASE_KEY, databaseStore),
      async onCommit(bytes) {
        await set(DATABASE_KEY, bytes, databaseStore);
        commitEvents.emit();
      },
    }),
    files: createFakeFileStorage({
      initialFiles: await entries<string, Uint8Array>(fileStore),
      onChange: (path, bytes) =>
        bytes ? set(path, bytes, fileStore) : del(path, fileStore),
    }),
  };
}

export async function clearPersistentStorage() {
  await Promise.all([clear(databaseStore), clear(fileStore)]);
  localStorage.clear();
}
