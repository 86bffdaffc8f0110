import { z } from 'zod';
import { PERIODS } from '../calendar/periods.ts';

export const MAX_AMOUNT = 10 ** 12;
const MAX_FREE_TEXT_LENGTH = 10_000;
const MAX_NAME_LENGTH = 200;
const YEAR_RANGE_MESSAGE = 'must be in the years 1970 to 2999';

/** Trimmed text that PostgreSQL can store. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => !text.includes('\0') && text.isWellFormed(),
      'must not contain NUL or an unpaired surrogate',
    );
}

function isInYearRange(isoText: string): boolean {
  const year = new Date(isoText).getUTCFullYear();
  return year >= 1970 && year <= 2999;
}

// Request fields

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const freeTextSchema = createTextSchema(MAX_FREE_TEXT_LENGTH);
export const addressSchema = createTextSchema(1000);
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const amountSchema = z.int().min(0).max(MAX_AMOUNT);
export const positiveAmountSchema = z.int().min(1).max(MAX_AMOUNT);
export const versionSchema = z.int32().min(1).describe('The version that the client read.');
export const dateSchema = z.iso.date().refine(isInYearRange, YEAR_RANGE_MESSAGE);
export const periodSchema = z.enum(PERIODS).meta({ id: 'Period' });
export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .refine(isInYearRange, YEAR_RANGE_MESSAGE)
  .transform((text) => new Date(text));

// Response fields

/** Not `z.int()`: a sum above 2^53 would then fail every response that contains it. */
export const moneySchema = z.number().meta({ id: 'MinorUnits', description: 'Always an integer.' });
export const countSchema = z.int().meta({ id: 'Count' });
export const calendarDateSchema = z.string().meta({ format: 'date' });

/** A Date in a handler's result, and ISO 8601 UTC in JSON. */
export const instantSchema = z.date().meta({ override: { type: 'string', format: 'date-time' } });
