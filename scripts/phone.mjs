// Runs the server on the local network, beside Expo's dev server. Arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ensureServerBuilt } from './lib/build-server.mjs';
import { ensureWebBuilt } from './lib/build-web.mjs';
import { EXPO_ENV, MOBILE } from './lib/expo.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { announcedAddress } from './lib/server-process.mjs';
import { ROOT, fail, say } from './lib/shell.mjs';

await ensureInstalled();
await ensureServerBuilt();
await ensureWebBuilt();

// A log line for each request would scroll the QR code away.
const server = spawn(process.execPath, [join(ROOT, 'dist/cli.mjs'), 'serve'], {
  env: { HOST: '0.0.0.0', LOG_LEVEL: 'warn', ...process.env },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const { port } = (await announcedAddress(server.stdout)) ?? fail('The server did not start.');
server.stdout.pipe(process.stdout);
say(`The server is on port ${port}. Put the phone on this computer's network, and scan the code.`);
say('Expo Go must be for SDK 57, and an iPhone needs `npx expo login` first: see docs/phones.md.');

// Not in offline mode: Expo Go on an iPhone opens only a dev server that is signed in to its account.
const expoCli = createRequire(join(MOBILE, 'package.json')).resolve('expo/bin/cli');
const bundler = spawn(process.execPath, [expoCli, 'start', ...process.argv.slice(2)], {
  cwd: MOBILE,
  // The app takes the server's host from the dev server's address, so only the port is passed on.
  env: { ...EXPO_ENV, EXPO_PUBLIC_SERVER_PORT: port },
  stdio: 'inherit',
});

function stopBoth() {
  server.kill();
  bundler.kill();
}
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopBoth);
for (const child of [server, bundler]) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
