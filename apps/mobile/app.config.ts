import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds to app.json what depends on the build: one that is made for a server opens its invite links. */
export default function withInviteLinks({ config }: ConfigContext): Partial<ExpoConfig> {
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
