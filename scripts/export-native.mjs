// Bundles the app for both phones, which catches imports that only the web accepts. It needs no native SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expo } from './lib/expo.mjs';
import { say } from './lib/shell.mjs';

say('Exporting the Android and iOS bundles');
const out = mkdtempSync(join(tmpdir(), 'fundbook-native-'));
// Hermes ships no bytecode compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
await expo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', out, ...bytecode]);
rmSync(out, { recursive: true });
