import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

export const CLI = fileURLToPath(new URL('../../../dist/cli.mjs', import.meta.url));

const DEFAULTS = {
  PORT: '0',
  HOST: '127.0.0.1',
  DATABASE_URL: '',
  LOG_LEVEL: 'warn',
  RATE_LIMIT_PER_MINUTE: '0',
  BACKUP_DAYS: '0',
};

/** `launcher` is a command that runs its arguments, such as a shell that first sets a limit. */
export function spawnCommand(env, args, launcher = []) {
  const [program, ...rest] = [...launcher, process.execPath, CLI, ...args];
  return spawn(program, rest, { env: { ...process.env, ...DEFAULTS, ...env } });
}

/** Runs the built command to its end. */
export async function runCommand(env, args, launcher = []) {
  const child = spawnCommand(env, args, launcher);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { code, stdout, stderr };
}

/** A launcher under which no file can grow past this size, as on a full disk. It holds for root too. */
export const withFileSizeLimit = (bytes) => [
  'sh',
  '-c',
  `ulimit -f ${Math.ceil(bytes / 512)} && exec "$@"`,
  'sh',
];

/** Runs the built server as its own process, on a free port unless `env` names one. */
export async function spawnServer(env, command = 'serve', launcher = []) {
  const child = spawnCommand(env, [command], launcher);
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
