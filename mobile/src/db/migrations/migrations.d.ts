/** The SQL text of each migration, in order. drizzle-kit generates migrations.js. */
declare const bundle: { migrations: Record<string, string> };

export default bundle;
