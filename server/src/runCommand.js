import { OperatorError } from './errors.js';

/** Runs an entry point. An OperatorError ends the process with its message and exit code 1. */
export async function runCommand(executeCommand) {
  try {
    await executeCommand();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
