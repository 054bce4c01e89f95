import {createTemporaryDatabaseUrl, dropDatabase} from './database.js';

// Runs the dev server on a database of its own, for end-to-end tests and screenshots.
const databaseUrl = createTemporaryDatabaseUrl();
process.env.DATABASE_URL = databaseUrl;
console.log(`Database: ${databaseUrl}`);

await import('./main.js');
if (!process.exitCode) {
  await dropDatabase(databaseUrl);
}
