import type { FastifyInstance } from 'fastify';
import { fileURLToPath } from 'node:url';
import { SetupError } from '../common/errors';
import type { Services } from '../common/services';
import type { Settings } from '../config/settings';

/** The build puts the web app beside the command. */
export const WEB_ROOT = fileURLToPath(new URL('./web', import.meta.url));

/** A client that stalls is cut off after this long, before a supervisor would kill the process. */
const LAST_REQUESTS_MS = 20_000;

async function finishRequests(app: FastifyInstance): Promise<void> {
  // Node closes idle connections only once. One that is answered later would be kept alive.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const cutOff = setTimeout(() => {
    app.log.warn('cut off the requests that had not finished');
    app.server.closeAllConnections();
  }, LAST_REQUESTS_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(cutOff);
}

/** Listens until SIGTERM or SIGINT, then finishes the requests in flight. Answers the address to open. */
export async function listen(
  app: FastifyInstance,
  services: Services,
  { host, port }: Settings,
): Promise<string> {
  let stopping: Promise<void> | undefined;
  // Under npm, Ctrl+C arrives twice.
  const stop = () => (stopping ??= finishRequests(app).then(() => services.db.close()));
  const address = await app.listen({ host, port }).catch(async (error: NodeJS.ErrnoException) => {
    await stop();
    const cause = error.code === 'EADDRINUSE' ? 'another program is using that port' : error.message;
    throw new SetupError(`Cannot listen on ${host}:${port}: ${cause}. Set PORT or HOST to change it.`);
  });
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, stop);
  return address;
}
