import type { FastifyInstance } from 'fastify';
import { notFound } from '../errors';

/** The phone builds that may open this server's invite links. */
export interface LinkedApps {
  iosAppId?: string | undefined;
  androidPackage?: string | undefined;
  androidCertificates?: string[] | undefined;
}

/** Phones read these two files when the app is installed, and hand it the links only if they name it. */
export function serveAppLinks(app: FastifyInstance, apps: LinkedApps): void {
  app.get('/.well-known/apple-app-site-association', async () => {
    if (!apps.iosAppId) throw notFound('address');
    return { applinks: { details: [{ appIDs: [apps.iosAppId], components: [{ '/': '/join/*' }] }] } };
  });

  app.get('/.well-known/assetlinks.json', async () => {
    if (!apps.androidPackage) throw notFound('address');
    const target = {
      namespace: 'android_app',
      package_name: apps.androidPackage,
      sha256_cert_fingerprints: apps.androidCertificates,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  });
}
