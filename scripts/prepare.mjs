// npm runs this after an install in the checkout, and before it packs the project: for `npm pack`, or to
// install it elsewhere from git. Only a package needs the build now. In a checkout, commands build what they need.
import { existsSync, readFileSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';
import { ensureInstalled, noteInstalled } from './lib/install.mjs';
import { ROOT } from './lib/shell.mjs';

const { npm_command: command = '', INIT_CWD: startedIn = ROOT } = process.env;
const { devDependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
const hasTools = Object.keys(devDependencies).every((name) => existsSync(join(ROOT, 'node_modules', name)));

if (['pack', 'publish'].includes(command)) {
  await ensureInstalled();
  await import('./build.mjs');
} else if (hasTools) {
  await noteInstalled();
  const isForAnotherProject = !(resolve(startedIn) + sep).startsWith(ROOT);
  if (isForAnotherProject) await import('./build.mjs');
}
