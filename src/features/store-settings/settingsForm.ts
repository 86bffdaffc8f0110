import { z } from 'zod';

import type { Store, StoreSettings } from '@/api/generated';
import { zStoreSettings } from '@/api/generated/zod.gen';
import { deviceLocale, getDecimalSeparator, normalizeDigits } from '@/utils';

const PPM_PER_PERCENT = 10_000;
// A rate is at most 100, so a comma is always the decimal separator.
const PERCENT_PATTERN = /^(\d+[.,]?|\d*[.,]\d{1,4})\s*%?$/;

function parseInteger(text: string): number {
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

function parseTaxRatePpm(text: string): number {
  if (!PERCENT_PATTERN.test(text)) return NaN;
  return Math.round(parseFloat(text.replace(',', '.')) * PPM_PER_PERCENT);
}

function formatTaxPercent(taxRatePpm: number): string {
  const decimalSeparator = getDecimalSeparator(deviceLocale);
  return String(taxRatePpm / PPM_PER_PERCENT).replace('.', decimalSeparator);
}

/** Parses a field's text, and checks the number against the API's own limits. */
function createNumberSchema(
  parseText: (text: string) => number,
  apiSchema: z.ZodType,
  message: string,
): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => parseText(normalizeDigits(text.trim())))
    .refine((value) => apiSchema.safeParse(value).success, message);
}

export const settingsFormSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name'),
  addressText: z.string().trim(),
  taxRatePpm: createNumberSchema(
    parseTaxRatePpm,
    zStoreSettings.shape.taxRatePpm,
    'Enter 0 to 100, with up to 4 decimals',
  ),
  paymentTermsDays: createNumberSchema(
    parseInteger,
    zStoreSettings.shape.paymentTermsDays,
    'Enter 0 to 365 days',
  ),
  lowStockThreshold: createNumberSchema(
    parseInteger,
    zStoreSettings.shape.lowStockThreshold,
    'Enter a whole number of units',
  ),
});

export function toFormValues(store: Store): z.input<typeof settingsFormSchema> {
  return {
    name: store.name,
    addressText: store.addressText,
    taxRatePpm: formatTaxPercent(store.taxRatePpm),
    paymentTermsDays: String(store.paymentTermsDays),
    lowStockThreshold: String(store.lowStockThreshold),
  };
}

/** Omits the unchanged settings, so that saving cannot revert another owner's change. */
export function pickChangedSettings(settings: StoreSettings, store: Store): StoreSettings {
  const changes = { ...settings };
  for (const name of settingsFormSchema.keyof().options) {
    if (changes[name] === store[name]) changes[name] = undefined;
  }
  return changes;
}
