import argon2 from 'argon2';
import { z } from 'zod';

export const passwordSchema = z.string().min(1).max(1000);
export const newPasswordSchema = passwordSchema.min(8);

// 19 MiB per hash keeps a burst of sign-ins within the server's memory.
const HASH_OPTIONS = {
  type: argon2.argon2id,
  memoryCost: 19_456,
  timeCost: 2,
  parallelism: 1,
} as const;

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password.normalize(), HASH_OPTIONS);
}

/** A deterministic hash, with which a request hash covers a password and stays as slow to attack. */
export function digestPassword(password: string, salt: string): Promise<string> {
  return argon2.hash(password.normalize(), { ...HASH_OPTIONS, salt: Buffer.from(salt) });
}

/** Takes as long without a `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash) return argon2.verify(passwordHash, password.normalize());
  await hashPassword(password);
  return false;
}
