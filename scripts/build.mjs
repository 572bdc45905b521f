import { ensureServerBuilt } from './lib/build-server.mjs';
import { ensureWebBuilt } from './lib/build-web.mjs';

await ensureServerBuilt();
await ensureWebBuilt();
