/** A failure that the operator can correct. Commands print its message without a stack trace. */
export class OperatorError extends Error {}

export function getErrorMessage(error: unknown): string {
  // Node reports a refused connection to a dual-stack host as an AggregateError with no message.
  if (error instanceof AggregateError) {
    return getErrorMessage(error.errors[0]);
  }
  return error instanceof Error ? error.message : String(error);
}
