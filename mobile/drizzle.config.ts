import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: './mobile/src/db/schema.ts',
  out: './mobile/src/db/migrations',
});
