import { z } from 'zod';

const MIN_PASSWORD_LENGTH = 8;

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Enter at least ${MIN_PASSWORD_LENGTH} characters`);

export const NEW_PASSWORD_PROPS = {
  secureTextEntry: true,
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  maxLength: 1000,
} as const;

/** For a password that the owner chooses for someone else, which the phone must not offer to save. */
export const ASSIGNED_PASSWORD_PROPS = {
  ...NEW_PASSWORD_PROPS,
  autoComplete: 'off',
  importantForAutofill: 'no',
} as const;
