import {parseArgs, type ParseArgsConfig} from 'node:util';
import {getErrorMessage, OperatorError} from '../errors.js';
import {escapeTerminalText} from './terminalText.js';

/** Prints an OperatorError as its message alone, and sets the exit code. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof OperatorError)) {
      throw error;
    }
    console.error(escapeTerminalText(error.message));
    process.exitCode = 1;
  }
}

export function parseArguments<Config extends ParseArgsConfig>(
  config: Config,
  usage: string,
): ReturnType<typeof parseArgs<Config>> {
  try {
    return parseArgs(config);
  } catch (error) {
    throw new OperatorError(`${getErrorMessage(error)}\n${usage}`);
  }
}
