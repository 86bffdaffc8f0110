import { ApiError } from './http/api-error.ts';
import { OperatorError } from './operator-error.ts';

/** Runs an entry point, and reports an expected failure as one line and exit code 1. */
export async function runProgram(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof OperatorError || error instanceof ApiError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}

export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
