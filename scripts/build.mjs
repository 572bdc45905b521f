import { ensureServerBuilt } from './lib/build-server.mjs';
import { ensureWebBuilt } from './lib/build-web.mjs';
import { ensureCataloguesCompiled } from './translations/compile.mjs';

await ensureCataloguesCompiled();
await ensureServerBuilt();
await ensureWebBuilt();
