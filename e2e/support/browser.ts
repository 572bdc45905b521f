import { ensureChromium } from '../../scripts/lib/programs.mjs';

const UNWANTED_FEATURES = [
  // Pages for the address bar, which cost every new window a second of work.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,InitialWebUI,PreloadTopChromeWebUI',
  // From Playwright's own list, which this one replaces.
  'AvoidUnnecessaryBeforeUnloadCheckSync,AvoidCorsURLLoaderRestartOnRedirect,DestroyProfileOnBrowserClose',
  'PaintHolding,HttpsUpgrades,ThirdPartyStoragePartitioning,LensOverlay,MediaRouter,AimEnabled',
  'OptimizationHints,NetworkTimeServiceQuerying,PreconnectToSearch',
];

export const browserOptions = () => ({
  executablePath: ensureChromium(),
  // Software WebGL for Skia, and no calls by the browser itself.
  args: [
    '--enable-unsafe-swiftshader',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    `--disable-features=${UNWANTED_FEATURES.join(',')}`,
  ],
});

export const PHONE_CONTEXT = { viewport: { width: 390, height: 844 }, locale: 'en-US', timezoneId: 'UTC' };
