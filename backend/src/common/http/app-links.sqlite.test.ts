import { describe, expect, test } from 'vitest';
import { readSettings } from '../../config/settings';
import { serverForTests } from '../../testing/server';

const FINGERPRINT = Array(32).fill('A7').join(':');
const read = (server, name) => fetch(`${server.origin}/.well-known/${name}`);

describe('a server that names its phone builds', () => {
  const server = serverForTests({
    IOS_APP_ID: 'ABCDE12345.org.example.funds',
    ANDROID_PACKAGE: 'org.example.funds',
    ANDROID_CERT_SHA256: `${FINGERPRINT.toLowerCase()}, ${FINGERPRINT}`,
  });

  test('gives iOS the invite links alone', async () => {
    const reply = await read(server, 'apple-app-site-association');
    expect(reply.headers.get('content-type')).toMatch(/^application\/json/);
    expect(await reply.json()).toEqual({
      applinks: { details: [{ appIDs: ['ABCDE12345.org.example.funds'], components: [{ '/': '/join/*' }] }] },
    });
  });

  test('gives Android the fingerprints in capitals', async () => {
    const [{ relation, target }] = await (await read(server, 'assetlinks.json')).json();
    expect(relation).toEqual(['delegate_permission/common.handle_all_urls']);
    expect(target).toEqual({
      namespace: 'android_app',
      package_name: 'org.example.funds',
      sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
    });
  });
});

describe('by default', () => {
  const server = serverForTests();

  test.each(['apple-app-site-association', 'assetlinks.json'])('%s vouches for no app', async (name) => {
    expect((await read(server, name)).status).toBe(404);
  });
});

test.each([
  [{ IOS_APP_ID: 'org.example.funds' }, /^IOS_APP_ID: must be the team id/],
  [{ ANDROID_PACKAGE: 'org.example.funds' }, /^ANDROID_CERT_SHA256: goes together with ANDROID_PACKAGE/],
  [{ ANDROID_CERT_SHA256: FINGERPRINT }, /goes together/],
  [{ ANDROID_PACKAGE: 'org.example.funds', ANDROID_CERT_SHA256: FINGERPRINT.slice(36) }, /32 pairs/],
])('refuses the settings %j, with which no link would open', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});
