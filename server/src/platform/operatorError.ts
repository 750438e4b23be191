/** A failure that the operator can fix. Its message names the cause and the fix. */
export class OperatorError extends Error {}

/** Runs a command. An OperatorError prints as one message, without a stack trace, and exits 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof OperatorError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}

/** The `code` of a Node.js, PostgreSQL or SMTP error. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}
