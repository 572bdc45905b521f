import type { ConfigContext, ExpoConfig } from 'expo/config';
import locales from '../../packages/shared/locales/compiled/permission-prompts.json';

type Config = Partial<ExpoConfig>;

/** `supportsRTL` is left out: with either value, each start would undo the direction that the user chose. */
function withLanguages(config: Config): Config {
  const options = {
    supportedLocales: ['en', ...Object.keys(locales)],
    allowDynamicLocaleChangesAndroid: false,
  };
  return { ...config, locales, plugins: [...(config.plugins ?? []), ['expo-localization', options]] };
}

/** A build that is made for a server opens its invite links. */
function withInviteLinks(config: Config): Config {
  const server = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!server?.startsWith('https://')) return config;
  const host = new URL(server).hostname;
  const invites = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host, pathPrefix: '/join/' }],
  };
  return {
    ...config,
    android: { ...config.android, intentFilters: [invites] },
    // A free Apple account cannot sign an app that has associated domains.
    ios: { ...config.ios, ...(process.env.IOS_APP_ID && { associatedDomains: [`applinks:${host}`] }) },
  };
}

/** Adds to app.json what depends on the catalogues and on the build. */
export default function appConfig({ config }: ConfigContext): Config {
  return withInviteLinks(withLanguages(config));
}
