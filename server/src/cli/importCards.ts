import path from 'node:path';
import {applyBans, findUnmatchedBans, formatUtcDate} from '../cards/bans.js';
import {replaceCatalog} from '../cards/catalogStore.js';
import {loadEnvironment, parseConfig} from '../config.js';
import {withPool} from '../database/pool.js';
import {OperatorError} from '../errors.js';
import {readCardFile} from '../import/cardFile.js';
import {resolveUserPath} from '../paths.js';
import {parseArguments, runCommand} from './runCommand.js';
import {escapeTerminalText} from './terminalText.js';

const USAGE = 'Usage: npm run import:cards -- FILE [--dry-run] [--force]';

await runCommand(async () => {
  const {values, positionals} = parseArguments(
    {
      allowPositionals: true,
      options: {
        'dry-run': {type: 'boolean', default: false},
        force: {type: 'boolean', default: false},
      },
    },
    USAGE,
  );
  if (positionals.length !== 1) {
    throw new OperatorError(`Expected one FILE, received ${positionals.length}.\n${USAGE}`);
  }
  // Without "--", npm keeps the flag for itself, and a dry run would replace the catalog.
  const isDryRun = values['dry-run'] || process.env.npm_config_dry_run === 'true';

  const filePath = resolveUserPath(positionals[0]);
  const source = path.basename(filePath);
  const {cards, bans} = await readCardFile(filePath);
  if (cards.length === 0 && !values.force) {
    throw new OperatorError(`${source} has no cards. Pass --force to import it anyway.`);
  }
  const unmatchedNames = findUnmatchedBans(cards, bans).map(ban => ban.name);
  if (unmatchedNames.length > 0) {
    console.error(`Warning: no card matches these bans: ${unmatchedNames.join('; ')}`);
  }

  if (isDryRun) {
    const json = JSON.stringify(applyBans(cards, bans, formatUtcDate(new Date())), null, 2);
    console.log(escapeTerminalText(json));
    return;
  }
  await withPool(parseConfig(loadEnvironment()).databaseUrl, pool =>
    replaceCatalog(pool, {cards, bans}, {source, isForced: values.force}),
  );
  console.log(`Imported ${cards.length} cards from ${source}.`);
});
