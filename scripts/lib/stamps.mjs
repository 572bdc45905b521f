import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './shell.mjs';

const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|testing|expo-env\.d\.ts)$|\.test\.tsx?$/;

/** @param {string} path @returns {string[]} */
function sourceFiles(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  const names = readdirSync(join(ROOT, path)).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => sourceFiles(join(path, name)));
}

/**
 * Runs `make` unless it has already run for these very inputs.
 * @param {{ stamp: string, inputs: string[], salt?: string }} recipe
 * @param {() => unknown} make
 */
export async function whenStale({ stamp, inputs, salt = '' }, make) {
  const hash = createHash('sha256').update(salt);
  for (const file of inputs.flatMap(sourceFiles)) hash.update(file).update(readFileSync(join(ROOT, file)));
  const digest = hash.digest('hex');
  const stampFile = join(ROOT, stamp);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === digest) return;
  await make();
  writeFileSync(stampFile, digest);
}
