// Draws the app's mark, a ledger with a ribbon and a double-ruled total, for phones and browsers.
import { join } from 'node:path';
import sharp from 'sharp';
import { MOBILE } from './lib/expo.mjs';

const BLUE = '#2563eb';

/** On a square of 100, around its centre. The details are holes, so that one colour is enough. */
const LEDGER = `
  <rect x="-39" y="-50" width="78" height="100" rx="9" fill="white"/>
  <rect x="-25" y="-50" width="4" height="100"/>
  <path d="M11 -51h16v31l-8 -7l-8 7z"/>
  <g stroke="black" stroke-linecap="round">
    <path d="M-9 -5h12M15 -5h11M-9 9h7M10 9h16" stroke-width="6"/>
    <path d="M-10.5 25h38M-10.5 33h38" stroke-width="3.5"/>
  </g>`;

/** `height` is the ledger's share of the image. A tile has the corner `radius`; without one, there is no ground. */
const IMAGES = [
  { name: 'assets/images/icon', size: 1024, height: 0.58, radius: 0 },
  // Android may cut away all but a central circle of 61%.
  { name: 'assets/images/adaptive-icon', size: 1024, height: 0.42 },
  { name: 'assets/images/splash-icon', size: 512, height: 0.58, radius: 22 },
  { name: 'assets/images/favicon', size: 48, height: 0.7, radius: 20 },
  { name: 'public/icons/192', size: 192, height: 0.58, radius: 22 },
  { name: 'public/icons/512', size: 512, height: 0.58, radius: 22 },
  { name: 'public/icons/maskable', size: 512, height: 0.52, radius: 0 },
  { name: 'public/icons/apple-touch', size: 180, height: 0.58, radius: 0 },
];

for (const { name, size, height, radius } of IMAGES) {
  const tile = radius === undefined ? '' : `<rect width="100" height="100" rx="${radius}" fill="${BLUE}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <mask id="ledger"><g transform="translate(50 50) scale(${height})">${LEDGER}</g></mask>
    ${tile}<rect width="100" height="100" fill="white" mask="url(#ledger)"/>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  await (radius === 0 ? image.removeAlpha() : image).png().toFile(join(MOBILE, `${name}.png`));
}
