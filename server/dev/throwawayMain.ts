import {randomUUID} from 'node:crypto';
import {dropDatabase, loadDevEnvironment, replaceDatabaseName} from './database.js';

// Runs the dev server on a database of its own, for end-to-end tests and screenshots.
const databaseName = `runetally_${randomUUID().replaceAll('-', '')}`;
const databaseUrl = replaceDatabaseName(loadDevEnvironment().DATABASE_URL, databaseName);
process.env.DATABASE_URL = databaseUrl;
console.log(`Database: ${databaseUrl}`);

await import('./main.js');
if (!process.exitCode) {
  await dropDatabase(databaseUrl);
}
