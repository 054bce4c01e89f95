import {loadEnvironment, parseConfig} from '../config.js';
import {applyMigrations} from '../database/migrations.js';
import {runCommand} from './runCommand.js';

await runCommand(async () => {
  const names = await applyMigrations(parseConfig(loadEnvironment()).databaseUrl);
  console.log(names.length === 0 ? 'The database is up to date.' : `Applied ${names.join(', ')}.`);
});
