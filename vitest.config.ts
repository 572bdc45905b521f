import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const onDatabase = (engine: string) => ({
  name: engine,
  include: ['backend/**/*.test.ts'],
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
