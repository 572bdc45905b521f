import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './shell.mjs';
import { whenStale } from './stamps.mjs';

export function ensureServerBuilt() {
  const inputs = ['backend/src', 'packages/shared', 'package.json', 'scripts/lib/build-server.mjs'];
  return whenStale({ stamp: 'dist/.server', inputs }, async () => {
    const { build } = await import('esbuild');
    const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
    await build({
      absWorkingDir: ROOT,
      entryPoints: {
        cli: 'backend/src/cli/main.ts',
        'sqlite-thread': 'backend/src/common/database/sqlite-thread.mjs',
        'import-thread': 'backend/src/books/imports/thread/planner.ts',
        'workbook-thread': 'backend/src/insight/reports/files/workbook-writer.ts',
      },
      outdir: 'dist',
      outExtension: { '.js': '.mjs' },
      bundle: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      external: Object.keys(dependencies),
    });
  });
}
