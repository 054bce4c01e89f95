import {z} from 'zod';
import {loadEnvironment, parseConfig} from '../config.js';
import {withPool} from '../database/pool.js';
import {OperatorError} from '../errors.js';
import {FEEDBACK_CATEGORIES, listFeedback} from '../feedback/feedbackStore.js';
import {formatFeedback} from '../feedback/formatFeedback.js';
import {parseArguments, runCommand} from './runCommand.js';
import {escapeTerminalText} from './terminalText.js';

const USAGE =
  'Usage: npm run list:feedback -- [--category bug|idea] [--since YYYY-MM-DD] [--limit COUNT] [--json]';

const filterSchema = z.object({
  category: z.enum(FEEDBACK_CATEGORIES).optional(),
  since: z.iso
    .date()
    .transform(date => new Date(date))
    .optional(),
  limit: z.coerce.number().int().positive().default(50),
});

await runCommand(async () => {
  const {values} = parseArguments(
    {
      options: {
        category: {type: 'string'},
        since: {type: 'string'},
        limit: {type: 'string'},
        json: {type: 'boolean'},
      },
    },
    USAGE,
  );
  const {data: filter, error} = filterSchema.safeParse(values);
  if (error) {
    const option = error.issues[0].path[0] as keyof typeof values;
    throw new OperatorError(`Invalid --${option} "${values[option]}".\n${USAGE}`);
  }

  // One row beyond the limit shows whether the list is truncated.
  const rows = await withPool(parseConfig(loadEnvironment()).databaseUrl, pool =>
    listFeedback(pool, {...filter, limit: filter.limit + 1}),
  );
  for (const feedback of rows.slice(0, filter.limit)) {
    console.log(
      values.json ? escapeTerminalText(JSON.stringify(feedback)) : `${formatFeedback(feedback)}\n`,
    );
  }
  if (rows.length === 0) {
    console.error('No feedback found.');
  } else if (rows.length > filter.limit) {
    console.error(`Showing the newest ${filter.limit}. Raise --limit for older messages.`);
  }
});
