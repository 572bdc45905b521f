import { fileURLToPath } from 'node:url';
import { configDefaults, defineConfig } from 'vitest/config';

/** Every server test runs on both databases, unless its name ends in `.sqlite.test.ts` or `.postgres.test.ts`. */
const onDatabase = (engine: 'sqlite' | 'postgres') => ({
  name: engine,
  include: ['backend/**/*.test.ts'],
  exclude: [...configDefaults.exclude, `**/*.${engine === 'sqlite' ? 'postgres' : 'sqlite'}.test.ts`],
  provide: { engine },
});

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./apps/mobile', import.meta.url)) } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{packages,apps}/**/*.test.ts'], provide: { engine: 'sqlite' } },
      },
      { extends: true, test: onDatabase('sqlite') },
      {
        extends: true,
        test: { ...onDatabase('postgres'), globalSetup: 'backend/src/testing/postgres-setup.ts' },
      },
    ],
  },
});
