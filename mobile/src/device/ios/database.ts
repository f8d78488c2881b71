import SQLite, { type ResultSet, type SQLError } from 'react-native-sqlite-storage';
import type { SqlDatabase, SqlStatement, SqlValue } from '../../storage/sqlDatabase';

// The `default` location is Library/LocalDatabase, which iCloud backup excludes.
const DATABASE_OPTIONS = { name: 'longway.db', location: 'default' } as const;

type ErrorCallback = (error: SQLError) => void;

/** The callback API of a connection. The package's types omit `sqlBatch` and mistype the rest. */
interface Connection {
  executeSql(
    sql: string,
    parameters: SqlValue[],
    onSuccess: (result: ResultSet) => void,
    onError: ErrorCallback,
  ): void;
  sqlBatch(statements: SqlStatement[], onSuccess: () => void, onError: ErrorCallback): void;
}

/** The library reports failures as plain objects. */
function toError(operation: string, { message }: SQLError): Error {
  return new Error(`SQLite ${operation} failed: ${message}`);
}

function wrapConnection(connection: Connection): SqlDatabase {
  return {
    query: (sql, parameters = []) =>
      new Promise((resolve, reject) =>
        connection.executeSql(
          sql,
          parameters,
          result => resolve(result.rows.raw()),
          error => reject(toError('query', error)),
        ),
      ),
    // `transaction()` is not an alternative: it commits at the first `await`.
    batch: statements =>
      new Promise((resolve, reject) =>
        connection.sqlBatch(statements, resolve, error => reject(toError('batch', error))),
      ),
  };
}

export function openDatabase(): Promise<SqlDatabase> {
  return new Promise((resolve, reject) => {
    const connection = SQLite.openDatabase(
      // The library writes to its options.
      { ...DATABASE_OPTIONS },
      () => resolve(wrapConnection(connection as unknown as Connection)),
      error => reject(toError(`open of ${DATABASE_OPTIONS.name}`, error)),
    );
  });
}
