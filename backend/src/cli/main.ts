#!/usr/bin/env node
import { Command } from 'commander';
import { SetupError } from '../common/errors';
import { readSettings } from '../config/settings';
import { demo } from './demo';
import { serve } from './serve';

const settings = () => readSettings(process.env);

const program = new Command('fundbook').description(
  'The Fundbook server. Settings come from the environment.',
);

program
  .command('serve', { isDefault: true })
  .description('serve the API and the web app')
  .action(() => serve(settings()));

program
  .command('demo')
  .description('serve sample funds from memory, for a look around')
  .action(() => demo(settings()));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
