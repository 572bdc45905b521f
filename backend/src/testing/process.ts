import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const CLI = fileURLToPath(new URL('../../../dist/cli.mjs', import.meta.url));

/** Runs the built server as its own process, on a free port unless `env` names one. */
export async function spawnServer(env, command = 'serve') {
  const defaults = {
    PORT: '0',
    HOST: '127.0.0.1',
    DATABASE_URL: '',
    LOG_LEVEL: 'warn',
    RATE_LIMIT_PER_MINUTE: '0',
  };
  const child = spawn(process.execPath, [CLI, command], { env: { ...process.env, ...defaults, ...env } });
  const exited = once(child, 'exit');
  let output = '';
  const origin = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const address = /running at (http\S+)\s/.exec(output)?.[1];
        if (address) resolve(address);
      });
    }
    child.once('close', () => reject(new Error(`The server did not start:\n${output}`)));
  });
  return {
    origin,
    child,
    output: () => output,
    /** Answers the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
