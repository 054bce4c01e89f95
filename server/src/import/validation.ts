import {z} from 'zod';
import {OperatorError} from '../errors.js';

const MAX_REPORTED_PROBLEMS = 20;
const MAX_VALUE_LENGTH = 80;

function describeIssue({path, message, input, code}: z.core.$ZodIssue): string {
  const field = path.length === 0 ? '' : `field ${z.core.toDotPath(path)}: `;
  if (input === undefined) {
    return `${field}missing`;
  }
  const value = JSON.stringify(input).slice(0, MAX_VALUE_LENGTH);
  return code === 'unrecognized_keys' ? field + message : `${field}${message} (found ${value})`;
}

/** Parses every record, and reports the problems of all of them in one error. */
export function parseRecords<Input, Output>(
  schema: z.ZodType<Output>,
  records: Input[],
  getLabel: (record: Input, index: number) => string,
): Output[] {
  const results = records.map(record => schema.safeParse(record, {reportInput: true}));
  const problems = results.flatMap(({error}, index) =>
    (error?.issues ?? []).map(
      issue => `${getLabel(records[index], index)}: ${describeIssue(issue)}`,
    ),
  );
  if (problems.length > 0) {
    const omittedCount = problems.length - MAX_REPORTED_PROBLEMS;
    const summary = omittedCount > 0 ? [`and ${omittedCount} more problems`] : [];
    throw new OperatorError([...problems.slice(0, MAX_REPORTED_PROBLEMS), ...summary].join('\n'));
  }
  return results.flatMap(result => (result.success ? [result.data] : []));
}

export function parseValue<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  label: string,
): Output {
  return parseRecords(schema, [value], () => label)[0];
}

/** Names a record by its printed code or id, or else by its position. */
export function getRecordLabel(record: unknown, index: number): string {
  const {publicCode, id} = Object(record) as Record<string, unknown>;
  const code = publicCode ?? id;
  return typeof code === 'string' && code !== '' ? `Card ${code}` : `Record ${index + 1}`;
}
