import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { addressSchema, countSchema, moneySchema, nameSchema } from '../../http/fields.ts';

function isTimezone(name: string): boolean {
  try {
    // An offset such as +05:00 is valid here, but not in every phone's Intl.
    return /^[A-Z]/.test(normalizeTimezone(name));
  } catch {
    return false;
  }
}

/** Corrects the case of a name, without replacing a current name by an older alias. */
function normalizeTimezone(name: string): string {
  const resolvedName = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  return resolvedName.toLowerCase() === name.toLowerCase() ? resolvedName : name;
}

export const newStoreSchema = z.object({
  name: nameSchema,
  slug: z
    .string()
    .toLowerCase()
    .regex(/^[a-z0-9][a-z0-9-]{0,62}$/, 'must be 1 to 63 letters, digits and hyphens'),
  currency: z.string().toUpperCase(),
  timezone: z.string().refine(isTimezone, 'must be an IANA timezone').transform(normalizeTimezone),
  country: z.string().toUpperCase().refine(isSupportedCountry, 'must be an ISO 3166-1 code'),
  taxPercent: z.coerce
    .string()
    .regex(/^\d+(\.\d{1,4})?$/, 'must be a number with at most 4 decimals')
    .transform(Number)
    .pipe(z.number().max(100)),
});

export type NewStore = z.infer<typeof newStoreSchema>;

export const storeSettingsSchema = z
  .object({
    name: nameSchema,
    addressText: addressSchema,
    taxRatePpm: z.int().min(0).max(1_000_000).describe('Parts per million: 8.875% is 88750.'),
    paymentTermsDays: z.int().min(0).max(365),
    lowStockThreshold: z.int().min(0).max(999_999),
  })
  .partial()
  .meta({ id: 'StoreSettings' });

export type StoreSettings = z.infer<typeof storeSettingsSchema>;

export const storeSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    slug: z.string(),
    addressText: z.string(),
    country: z.string(),
    currency: z.string(),
    currencyExponent: countSchema.describe('The ISO 4217 number of decimals.'),
    timezone: z.string(),
    taxRatePpm: countSchema.describe('Parts per million: 8.875% is 88750.'),
    paymentTermsDays: countSchema,
    lowStockThreshold: countSchema,
  })
  .meta({ id: 'Store' });

const ownerCountSchema = countSchema.nullable().describe('Null unless the user is an owner.');

export const storeSummarySchema = z
  .object({
    amountDue: moneySchema,
    lowStockCount: countSchema,
    integrationErrorCount: ownerCountSchema,
    pendingDeletionCount: ownerCountSchema,
  })
  .meta({ id: 'StoreSummary' });

export type StoreSummary = z.infer<typeof storeSummarySchema>;
