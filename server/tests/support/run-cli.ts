import { execFile } from 'node:child_process';
import path from 'node:path';
import { inject } from 'vitest';

const serverDirectory = path.resolve(import.meta.dirname, '../..');

/** Runs an operator command in its own process, by default against the tests' database. */
export function runCli(commandArguments: string[], { input = '', environment = {} } = {}) {
  return new Promise<{ exitCode: number | null; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', 'src/cli.ts', ...commandArguments],
      { cwd: serverDirectory, env: { ...process.env, ...inject('environment'), ...environment } },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
    child.stdin?.end(input);
  });
}
