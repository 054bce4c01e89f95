import {type DestinationStream, type Logger, pino} from 'pino';
import type {Config} from './config.js';

/** Omits an error's other properties: those of pg and body-parser contain the feedback text. */
export function serializeError({name, message, stack}: Error): object {
  return {type: name, message, stack};
}

export function createLogger(level: Config['logLevel'], destination?: DestinationStream): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
