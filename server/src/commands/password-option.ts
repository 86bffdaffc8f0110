import { randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { Option } from 'commander';
import { parseInput } from '../http/parse-input.ts';
import { newPasswordSchema } from '../modules/auth/passwords.ts';

export interface PasswordOptions {
  passwordStdin?: boolean;
}

export const passwordOption = new Option(
  '--password-stdin',
  'read the password from standard input instead of generating one',
);

export async function readOrGeneratePassword({ passwordStdin }: PasswordOptions): Promise<string> {
  if (!passwordStdin) return randomBytes(12).toString('base64url');
  const input = await text(process.stdin);
  return parseInput(newPasswordSchema, input.replace(/\r?\n$/, ''), 'password');
}

export function printGeneratedPassword({ passwordStdin }: PasswordOptions, password: string): void {
  if (!passwordStdin) console.log(`Password (shown once): ${password}`);
}
