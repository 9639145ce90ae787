import dotenv from 'dotenv';
import { parseDatabaseUrl } from '../config';
import { createDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrations';
import { createLogger } from '../logger';
import type { Command } from './command';
import { deleteAccountCommand } from './deleteAccount';
import { grantModeratorCommand } from './grantModerator';
import { importStandsCommand } from './importStands';

const COMMANDS: Command[] = [grantModeratorCommand, importStandsCommand, deleteAccountCommand];
const USAGE = [
  'Usage:',
  ...COMMANDS.map(({ name, parameters }) => `  npm run admin -- ${name} ${parameters}`),
].join('\n');

async function runCommandLine(commandLine: string[]): Promise<string> {
  if (commandLine.length === 0 || commandLine.includes('--help')) {
    return USAGE;
  }
  const [commandName, ...args] = commandLine;
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (!command) {
    throw new Error(`unknown command "${commandName}"\n${USAGE}`);
  }
  // npm starts a script in the repository's root and passes the caller's directory as INIT_CWD.
  const runOperation = await command.prepareOperation(args, process.env.INIT_CWD ?? process.cwd());

  dotenv.config({ quiet: true });
  const databaseUrl = parseDatabaseUrl(process.env);
  const logger = createLogger('warn');
  await migrateDatabase(databaseUrl, logger);
  const database = createDatabase(databaseUrl, logger);
  return runOperation(database).finally(() => database.close());
}

runCommandLine(process.argv.slice(2)).then(console.log, (error: Error) => {
  console.error(`Error: ${error.message}`);
  process.exitCode = 1;
});
