// Installs Fundbook in an empty folder, with the README's commands, and keeps a fund with it.
// It installs the tarball of `npm pack`, or the one that is named, or with --git the last commit.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { readSheet } from 'read-excel-file/node';
import { tsImport } from 'tsx/esm/api';
import { announcedAddress } from './lib/server-process.mjs';
import { ROOT, fail, run, runQuietly, say } from './lib/shell.mjs';

const folder = mkdtempSync(join(tmpdir(), 'fundbook-package-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));

const README = readFileSync(join(ROOT, 'README.md'), 'utf8');

/** The arguments of an npm command that the README gives. @param {string} command */
function fromReadme(command) {
  assert(README.includes(command), `The README no longer says: ${command}`);
  return command.split(' ').slice(1);
}

async function installArguments() {
  if (process.argv.includes('--git'))
    return [...fromReadme('npm install --allow-git=root'), `git+${pathToFileURL(ROOT)}`];
  if (process.argv[2]) return ['install', resolve(process.argv[2])];
  say('Packing.');
  await runQuietly('npm', ['pack', '--pack-destination', folder]);
  return ['install', `./${readdirSync(folder)[0]}`];
}

async function install() {
  const args = await installArguments();
  say('Installing the package in an empty folder.');
  for (const command of ['npm init -y', 'npm pkg set --json allowScripts.better-sqlite3=true'])
    run('npm', fromReadme(command), { cwd: folder, stdio: ['ignore', 'ignore', 2] });
  // Where SQLite has to be compiled, optimising it would take most of this check's time.
  const env = { CFLAGS: '-O0', CXXFLAGS: '-O0', ...process.env };
  const flags = ['--engine-strict', '--prefer-offline', '--no-audit', '--no-fund'];
  await runQuietly('npm', [...args, ...flags], { cwd: folder, env });
}

/** @param {string} origin */
async function keepAFund(origin) {
  const { signUpPerson } = await tsImport('../backend/src/testing/client.ts', import.meta.url);
  const person = await signUpPerson(origin);
  const fund = await person.createFund();
  await person.addEntry(fund, { kind: 'income', amount: '500' });
  await person.addEntry(fund, { kind: 'expense', amount: '120.50' });
  assert.equal((await person.ok('GET', `/funds/${fund.id}`)).balance, '379.50');
  const { importFile } = await tsImport('../backend/src/testing/imports.ts', import.meta.url);
  assert.equal((await importFile(person, fund, 'Date,Amount\n2027-01-20,-9.50')).balanceAfter, '370.00');

  const cells = (await readSheet(await person.ok('GET', `/funds/${fund.id}/export?format=xlsx`))).flat();
  for (const amount of [500, -120.5, -9.5]) assert(cells.includes(amount), `The workbook lacks ${amount}`);
  const statement = await person.ok('GET', `/funds/${fund.id}/statement?from=2027-01-01&to=2027-01-31`);
  assert.match(String(statement), /Closing balance.*370\.00/s);
}

/** The page, what it links to, and the icon font and Skia, which its scripts load. @param {string} origin */
async function openWebApp(origin) {
  const page = await (await fetch(origin)).text();
  assert.match(page, /<title>Fundbook<\/title>.*<script src=/s);
  const linked = [...page.matchAll(/(?:src|href)="([^"]+)"/g)].map(([, path]) => path);
  const loaded = [/FontAwesome.*\.ttf$/, /canvaskit.*\.wasm$/].map(
    (name) => shipped.find((file) => name.test(file))?.slice('web'.length) ?? assert.fail(`No ${name}`),
  );
  for (const path of [...linked, ...loaded, '/service-worker.js', '/api/docs']) {
    const response = await fetch(origin + path);
    await response.arrayBuffer();
    assert.equal(response.status, 200, path);
  }
}

await install();
const shipped = readdirSync(join(folder, 'node_modules/fundbook/dist'), {
  recursive: true,
  encoding: 'utf8',
});
assert.deepEqual(
  shipped.filter((file) => basename(file).startsWith('.')),
  [],
);
for (const name of ['expo', 'react', 'react-native'])
  assert(!existsSync(join(folder, 'node_modules', name)), `The package installs ${name}`);

// In a process group of its own, so that the server ends with npx. `--no` keeps npx from fetching by name.
const server = spawn('npx', ['--no', 'fundbook'], {
  cwd: folder,
  env: { ...process.env, HOST: '127.0.0.1', PORT: '0', DATA_DIR: '', DATABASE_URL: '', LOG_LEVEL: 'warn' },
  stdio: ['ignore', 'pipe', 'inherit'],
  detached: true,
});
const { origin } = (await announcedAddress(server.stdout)) ?? fail('The installed server did not start.');
server.stdout.pipe(process.stderr);
try {
  await keepAFund(origin);
  await openWebApp(origin);
} finally {
  process.kill(-Number(server.pid));
  await once(server, 'close');
}
say(
  'The installed package keeps a fund, imports, writes a workbook and a statement, and serves the web app.',
);
