import { isSupportedCountry, parseDigits, parsePhoneNumberFromString } from 'libphonenumber-js';
import { deriveSearchColumns, type SearchColumnValues } from '../search/search-text.ts';

interface ContactFields {
  name: string;
  email?: string | null;
  phone?: string | null;
}

/** `country` is the store's, and applies to a phone number without a country code. */
export function deriveCustomerColumns(
  { name, email, phone }: ContactFields,
  country: string,
): SearchColumnValues & { normalizedPhone: string | null } {
  // An e-mail domain is left out: "com" or "mail" would match nearly every customer.
  const [emailLocalPart] = email?.split('@') ?? [];
  const phoneForms = phone ? listPhoneForms(phone, country) : [];
  return {
    // A query without letters is searched as one run of digits, which a name such as "24/7" needs too.
    ...deriveSearchColumns(name, [
      parseDigits(name),
      emailLocalPart,
      ...removeSubstrings(phoneForms),
    ]),
    normalizedPhone: phoneForms[0] ?? null,
  };
}

/** Returns digits that are equal for all spellings of one number. */
export function normalizePhone(phone: string, country: string): string | undefined {
  return listPhoneForms(phone, country)[0];
}

/** Returns the digits of the international, national and typed forms, as far as they are known. */
function listPhoneForms(phone: string, country: string): string[] {
  const parsedPhone = parsePhoneNumberFromString(
    phone,
    isSupportedCountry(country) ? country : undefined,
  );
  const forms = parsedPhone ? [parsedPhone.number, parsedPhone.formatNational(), phone] : [phone];
  return forms.map((form) => parseDigits(form)).filter(Boolean);
}

function removeSubstrings(texts: string[]): string[] {
  return texts.filter((text) => !texts.some((other) => other !== text && other.includes(text)));
}
