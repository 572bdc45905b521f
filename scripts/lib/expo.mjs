import { join } from 'node:path';
import { ROOT, runQuietly } from './shell.mjs';

export const MOBILE = join(ROOT, 'apps/mobile');
export const EXPO_ENV = { ...process.env, EXPO_NO_TELEMETRY: '1' };

/** For builds, which need nothing from Expo's hosts. @param {string[]} args */
export const expo = (args) =>
  runQuietly('npx', ['expo', ...args], { cwd: MOBILE, env: { ...EXPO_ENV, EXPO_OFFLINE: '1', CI: '1' } });
