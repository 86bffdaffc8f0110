import type { z } from 'zod';
import { createInputError } from './api-error.ts';

const MAX_REPORTED_ISSUE_COUNT = 20;

/** Validates untrusted input. An issue with the value as a whole is reported under `inputName`. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  inputName: string,
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const fieldErrors: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT)) {
    fieldErrors[issue.path.join('.') || inputName] ??= issue.message;
  }
  throw createInputError(fieldErrors);
}
