// The `fundbook` command in a checkout: installs and builds what is missing or stale, then runs it.
import { ensureServerBuilt } from './lib/build-server.mjs';
import { ensureWebBuilt } from './lib/build-web.mjs';
import { ensureInstalled } from './lib/install.mjs';

await ensureInstalled();
await ensureServerBuilt();
if (['serve', 'demo'].includes(process.argv[2] ?? 'serve')) await ensureWebBuilt();
await import(new URL('../dist/cli.mjs', import.meta.url).href);
