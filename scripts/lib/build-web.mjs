import { readFile, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { expo } from './expo.mjs';
import { ROOT, say } from './shell.mjs';
import { whenStale } from './stamps.mjs';

const WEB = join(ROOT, 'dist/web');

/** Lets a browser open the app with no connection. Data is the app's own to cache, so /api is left alone. */
async function writeServiceWorker() {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    swDest: join(WEB, 'service-worker.js'),
    globDirectory: WEB,
    globPatterns: ['**/*.{html,js,ttf,ico}'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    runtimeCaching: [
      {
        urlPattern: /\.wasm$/,
        handler: 'CacheFirst',
        options: { cacheName: 'skia', expiration: { maxEntries: 1 } },
      },
    ],
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
  });
}

/** Browsers accept brotli only over HTTPS and on localhost, so gzip is needed too. @param {string} file */
async function compress(file) {
  const bytes = await readFile(file);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: file.endsWith('.js') ? 11 : 8 };
  const [brotli, gzip] = await Promise.all([
    promisify(zlib.brotliCompress)(bytes, { params }),
    promisify(zlib.gzip)(bytes, { level: 9 }),
  ]);
  await Promise.all([writeFile(`${file}.br`, brotli), writeFile(`${file}.gz`, gzip)]);
}

export function ensureWebBuilt() {
  const inputs = ['apps/mobile', 'packages', 'package-lock.json', 'scripts/lib/build-web.mjs'];
  return whenStale({ stamp: 'dist/web/.built', inputs }, async () => {
    say('Building the web app. This takes a minute or two the first time.');
    await expo(['export', '--platform', 'web', '--output-dir', WEB]);
    await writeServiceWorker();
    const files = await readdir(WEB, { recursive: true });
    await Promise.all(
      files.filter((file) => /\.(js|wasm|ttf)$/.test(file)).map((file) => compress(join(WEB, file))),
    );
  });
}
