import type { SqlStatement, SqlValue } from './sqlDatabase';

/** Keeps a statement under the 32,766 parameters that SQLite accepts. */
const MAX_ROWS_PER_STATEMENT = 1000;

export function formatPlaceholders(count: number): string {
  return Array(count).fill('?').join(', ');
}

/** Multi-row statements for `rows`. `formatSql` receives the list "(?, ?), (?, ?), ...". */
export function buildRowStatements(
  rows: SqlValue[][],
  formatSql: (valuesSql: string) => string,
): SqlStatement[] {
  const statements: SqlStatement[] = [];
  for (let start = 0; start < rows.length; start += MAX_ROWS_PER_STATEMENT) {
    const chunk = rows.slice(start, start + MAX_ROWS_PER_STATEMENT);
    const rowSql = `(${formatPlaceholders(chunk[0].length)})`;
    statements.push([formatSql(Array(chunk.length).fill(rowSql).join(', ')), chunk.flat()]);
  }
  return statements;
}
