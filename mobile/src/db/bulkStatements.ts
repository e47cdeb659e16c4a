import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './database';

// These bind their values as one JSON parameter: a statement has the same size for 1 and for 10,000 rows,
// and SQLite's limit on parameters does not apply.

export function isInList(column: SQLiteColumn, values: (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Inserts or updates `rows`, which must all have the same keys. Columns without a key are left unchanged. */
export async function upsertRows(database: Database, table: SQLiteTable, rows: object[]): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;

  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in firstRow);
  const names = columns.map(([, column]) => `"${column.name}"`);
  const values = columns.map(([key]) => `value ->> '${key}'`);
  const assignments = names.map((name) => `${name} = excluded.${name}`);
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  await database.run(sql`
    insert into ${table} (${sql.raw(names.join())})
    select ${sql.raw(values.join())} from json_each(${JSON.stringify(rows)}) where true
    on conflict do update set ${sql.raw(assignments.join())}`);
}
