import { createSqlJsDatabase } from '../sqlJsDatabase';
import { installNativeModule } from './installNativeModule';

/** The native `SQLite` module with this repository's patch, on a real SQLite engine. */
class SqliteMock {
  canOpen = true;
  openOptions = null;
  database = null;

  async open(options, onSuccess, onError) {
    if (!this.canOpen) {
      onError('Unable to open DB');
      return;
    }
    this.openOptions = options;
    this.database = await createSqlJsDatabase();
    onSuccess('Database opened');
  }

  /** Reports a failed statement as a result, never through the error callback. */
  async backgroundExecuteSqlBatch({ executes }, onSuccess) {
    const results = [];
    let failure = null;
    for (const { sql, params } of executes) {
      results.push(failure ?? (await this.executeStatement(sql, params)));
      failure = results.at(-1).type === 'error' ? results.at(-1) : null;
    }
    onSuccess(results);
  }

  executeStatement(sql, params) {
    return this.database.query(sql, params).then(
      rows => ({ type: 'success', result: { rows } }),
      ({ message }) => ({ type: 'error', result: { code: 5, message } }),
    );
  }
}

export const sqliteMock = installNativeModule('SQLite', SqliteMock);

// The library captures `setImmediate` at import. On the phone that is a microtask.
const nodeSetImmediate = global.setImmediate;
global.setImmediate = callback => Promise.resolve().then(callback);
const { SQLitePlugin } = require('react-native-sqlite-storage/lib/sqlite.core');
global.setImmediate = nodeSetImmediate;

// Compiling the engine takes real time, which a test on a fake clock does not wait for.
beforeAll(() => createSqlJsDatabase());

// The library remembers its open databases for the lifetime of the JavaScript runtime.
beforeEach(() => {
  SQLitePlugin.prototype.openDBs = {};
});
