import { join } from 'node:path';
import { ROOT, run } from './shell.mjs';

export const MOBILE = join(ROOT, 'apps/mobile');
export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** @param {string[]} args */
export const expo = (args) => run('npx', ['expo', ...args], { cwd: MOBILE, env: { ...EXPO_ENV, CI: '1' } });
