#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { backup } from './commands/backup';
import { check, publish } from './commands/publish';
import { setNewPassword } from './commands/resetPassword';
import { serve } from './commands/serve';
import { OperatorError } from './errors';
import { readSettings, type Settings } from './settings';

const programFile = fileURLToPath(import.meta.url);
// Both server/src and dist/server are two folders down.
const root = join(programFile, '../../..');
const bundledCatalog = join(root, 'catalog');
const { version, description } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));

const settings = (): Settings => readSettings(process.env);

const SETTINGS_HELP = `
Settings, from the environment:
  PORT, HOST          where to listen (3000, 127.0.0.1)
  DATA_DIR            the SQLite database and drawn pictures (your data folder)
  DATABASE_URL        a postgres:// address, to use PostgreSQL instead
  TRUST_PROXY         your proxies' addresses, when the server is behind any
  RATE_LIMIT          public calls a minute from one address (600; 0 for no limit)
  SIGN_IN_RATE_LIMIT  sign-ins and sign-ups a minute from one address (20; 0 for no limit)`;

const program = new Command('meal-prep-recipe')
  .description(description)
  .version(version)
  .addHelpText('afterAll', SETTINGS_HELP);

program
  .command('serve', { isDefault: true })
  .description('serve the API and the web app (the default)')
  .option('--web <folder>', "the app's web build", join(root, 'dist/web'))
  .option('--catalog <folder>', 'the catalog to load until an editor publishes', bundledCatalog)
  .allowExcessArguments()
  .action(({ web, catalog }, { args: [unknown] }) => {
    if (unknown) throw new OperatorError(`There is no command "${unknown}". Try --help.`);
    return serve(settings(), { folder: catalog, programFile }, web);
  });

program
  .command('check')
  .description("list a catalog folder's faults")
  .argument('[folder]', 'the catalog', bundledCatalog)
  .action((folder) => check(folder));

program
  .command('publish')
  .description('check a catalog folder, then make it the whole published catalog')
  .argument('[folder]', 'the catalog', bundledCatalog)
  .option('--dry-run', 'only list what would change', false)
  .action((folder, { dryRun }) => publish(settings(), folder, dryRun));

program
  .command('backup')
  .description('copy the whole database to a new file, while the server runs or not')
  .argument('<file>')
  .action((file) => backup(settings(), file));

program
  .command('reset-password')
  .description('give an account a new random password, print it, and sign the account out')
  .argument('<email>')
  .option('--password-stdin', 'read the new password from standard input', false)
  .action((email, { passwordStdin }) => setNewPassword(settings(), email, passwordStdin));

program.parseAsync().catch((error) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
