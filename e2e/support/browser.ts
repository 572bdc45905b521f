import { ensureChromium } from '../../scripts/lib/programs.mjs';

export const browserOptions = () => ({
  executablePath: ensureChromium(),
  // Software WebGL for Skia, and no calls by the browser itself.
  args: [
    '--enable-unsafe-swiftshader',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
  ],
});

export const PHONE_CONTEXT = { viewport: { width: 390, height: 844 }, locale: 'en-US', timezoneId: 'UTC' };
