import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export function runExpo(commandArguments: string[], projectDirectory = ROOT_DIRECTORY): void {
  execFileSync('npx', ['expo', ...commandArguments], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
