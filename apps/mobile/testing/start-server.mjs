import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { tsImport } from 'tsx/esm/api';
import { ensureServerBuilt } from '../../../scripts/lib/build-server.mjs';

/** One built server for all phone tests, which the app finds as a device build would. */
export default async function startServer() {
  await ensureServerBuilt();
  const { spawnServer } = await tsImport('../../../backend/src/testing/process.ts', import.meta.url);
  const dataDir = await mkdtemp(join(tmpdir(), 'fundbook-phone-'));
  const server = await spawnServer({ DATA_DIR: dataDir });
  process.env.EXPO_PUBLIC_SERVER_URL = server.origin;
  globalThis.stopFundbookServer = async () => {
    await server.stop();
    await rm(dataDir, { recursive: true });
  };
}
