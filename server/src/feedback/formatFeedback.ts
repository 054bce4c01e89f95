import {escapeTerminalText} from '../cli/terminalText.js';
import type {ReceivedFeedback} from './feedbackStore.js';

/** A header line, then the message indented, so that a player's text cannot imitate a header. */
export function formatFeedback(feedback: ReceivedFeedback): string {
  const {receivedAt, category, appVersion, id, message} = feedback;
  const header = [receivedAt.toISOString(), category, `app ${JSON.stringify(appVersion)}`, id];
  const messageLines = message.split(/\r?\n/).map(line => `    ${line}`);
  return escapeTerminalText([header.join('  '), ...messageLines].join('\n'));
}
