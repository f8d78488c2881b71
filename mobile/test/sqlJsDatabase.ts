import type { InitSqlJsStatic } from 'sql.js';
// @ts-expect-error The build with inlined WebAssembly has no type declarations of its own.
import initInlineSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { SqlDatabase, SqlValue } from '../src/storage/sqlDatabase';

const initSqlJs: InitSqlJsStatic = initInlineSqlJs;

/** Settings of the connection, which sql.js resets when it exports the file. */
const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete'];

export interface SqlJsDatabase extends SqlDatabase {
  /** The contents of the database file. */
  exportBytes(): Uint8Array;
}

/** An in-memory SQLite database, empty or opened from the result of `exportBytes`. */
export async function createSqlJsDatabase(bytes?: Uint8Array | null): Promise<SqlJsDatabase> {
  const { Database } = await initSqlJs();
  const database = new Database(bytes);

  function runStatement<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
    const statement = database.prepare(sql);
    try {
      statement.bind(parameters);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    query: async (sql, parameters) => runStatement(sql, parameters),

    async batch(statements) {
      database.run('BEGIN');
      try {
        statements.forEach(([sql, parameters]) => runStatement(sql, parameters));
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },

    exportBytes() {
      const restoreSql = CONNECTION_PRAGMAS.map(
        name => `PRAGMA ${name} = ${database.exec(`PRAGMA ${name}`)[0].values[0][0]}`,
      );
      const exportedBytes = database.export();
      restoreSql.forEach(sql => database.run(sql));
      return exportedBytes;
    },
  };
}
