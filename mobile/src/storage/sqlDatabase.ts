export type SqlValue = string | number | null;

export type SqlStatement = [sql: string, parameters?: SqlValue[]];

export interface SqlDatabase {
  /** Runs one statement outside any transaction and returns its rows. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs the statements in one transaction: all take effect, or none does. */
  batch(statements: SqlStatement[]): Promise<void>;
}
