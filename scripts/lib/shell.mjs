import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Progress goes to stderr, so that a command's own output can be piped. @param {string} message */
export const say = (message) => console.error(`\n▸ ${message}`);

/** @param {string} message @returns {never} */
export function fail(message) {
  console.error(`\n${message}`);
  process.exit(1);
}

/** @param {string} program */
const needsShell = (program) => process.platform === 'win32' && ['npm', 'npx'].includes(program);

/**
 * Runs a program to its end, and ends this script if it fails.
 * @param {string} program
 * @param {string[]} args
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 */
export function run(program, args, options = {}) {
  const shell = needsShell(program);
  const { status } = spawnSync(program, args, { cwd: ROOT, stdio: ['ignore', 2, 2], shell, ...options });
  if (status !== 0) fail(`Failed: ${program} ${args.join(' ')}`);
}

const DOT_EVERY_MS = 5000;

/**
 * As `run`, for a slow program. A line of dots shows that it is at work, and its output appears only if it fails.
 * @param {string} program
 * @param {string[]} args
 * @param {{ cwd?: string, env?: NodeJS.ProcessEnv }} [options]
 */
export async function runQuietly(program, args, options = {}) {
  const shell = needsShell(program);
  const child = spawn(program, args, { cwd: ROOT, shell, ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  /** @type {Buffer[]} */
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => output.push(chunk));

  process.stderr.write('  .');
  const dots = setInterval(() => process.stderr.write('.'), DOT_EVERY_MS);
  const [status] = await once(child, 'close');
  clearInterval(dots);
  if (status !== 0) fail(`${Buffer.concat(output)}\nFailed: ${program} ${args.join(' ')}`);
  console.error(' done');
}
