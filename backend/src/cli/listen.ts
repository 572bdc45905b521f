import type { FastifyInstance } from 'fastify';
import { fileURLToPath } from 'node:url';
import { SetupError } from '../common/errors';
import type { Services } from '../common/services';
import type { Settings } from '../config/settings';

/** The build puts the web app beside the command. */
export const WEB_ROOT = fileURLToPath(new URL('./web', import.meta.url));

/** Listens until SIGTERM or SIGINT, then finishes the requests in flight. Answers the address to open. */
export async function listen(
  app: FastifyInstance,
  services: Services,
  { host, port }: Settings,
): Promise<string> {
  const stop = async () => {
    await app.close();
    await services.db.close();
  };
  const address = await app.listen({ host, port }).catch(async (error: NodeJS.ErrnoException) => {
    await stop();
    const cause = error.code === 'EADDRINUSE' ? 'another program is using that port' : error.message;
    throw new SetupError(`Cannot listen on ${host}:${port}: ${cause}. Set PORT or HOST to change it.`);
  });
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, stop);
  return address;
}
