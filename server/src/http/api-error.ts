import { z } from 'zod';
import { type ErrorCode, STATUS_BY_ERROR_CODE } from './error-codes.ts';

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)).meta({ id: 'ErrorCode' }),
    message: z.string().describe('Technical text, not meant for end users.'),
    fieldErrors: z
      .record(z.string(), z.string())
      .optional()
      .describe('A message per invalid field, keyed by a path such as `lines.0.quantity`.'),
    details: z
      .record(z.string(), z.union([z.string(), z.number()]))
      .optional()
      .describe('The values that a client needs for its own message.'),
  })
  .meta({ id: 'ErrorResponse' });

type ErrorResponse = z.infer<typeof errorResponseSchema>;
type ErrorData = Pick<ErrorResponse, 'fieldErrors' | 'details'>;

/** An expected failure. It rolls the transaction back and answers with the code's status. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly data: ErrorData = {},
  ) {
    super(message);
  }

  get status(): number {
    return STATUS_BY_ERROR_CODE[this.code];
  }

  toJSON(): ErrorResponse {
    return { code: this.code, message: this.message, ...this.data };
  }
}

export function createInputError(fieldErrors: Record<string, string>): ApiError {
  const problems = Object.entries(fieldErrors).map(([field, message]) => `${field}: ${message}`);
  return new ApiError('invalid_input', problems.join('; '), { fieldErrors });
}

/** `field` names the body field that holds `id`, when the id did not come from the path. */
export function createNotFoundError(recordType: string, id: string, field?: string): ApiError {
  const message = `${recordType} with id=${id} does not exist`;
  return new ApiError('not_found', message, {
    details: { recordType },
    fieldErrors: field === undefined ? undefined : { [field]: message },
  });
}
