import type { CatalogCustomer, CatalogProduct } from '@/api/generated';
import { extractDigits } from '@/utils';

// Unicode has no decomposition for these letters; the values follow PostgreSQL's unaccent.
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
  '’': "'",
};

/** Combining accents, Arabic vowel signs and tatweel, and the number sign. */
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f\u064b-\u065f]|[\u0640#]/g;

const PHONE_QUERY_PATTERN = /^[\d\s().+-]*\d[\d\s().+-]*$/;

const searchTexts = new WeakMap<object, string>();

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(/[^ -~]/g, (character) => BASE_LETTERS[character] ?? character);
}

/** Matches every word of `query` in any order. Items that start with it come first. */
function searchItems<Item extends object>(
  items: Item[],
  query: string,
  getFields: (item: Item) => (string | null)[],
): Item[] {
  const normalizedQuery = normalizeText(query).trim();
  if (normalizedQuery === '') return items;
  const words = normalizedQuery.split(/\s+/);
  const phoneDigits = PHONE_QUERY_PATTERN.test(query) ? extractDigits(query) : null;

  const prefixMatches: Item[] = [];
  const otherMatches: Item[] = [];
  for (const item of items) {
    const text = searchTexts.get(item) ?? normalizeText(getFields(item).join(' '));
    searchTexts.set(item, text);
    if (text.startsWith(normalizedQuery)) prefixMatches.push(item);
    else if (words.every((word) => text.includes(word))) otherMatches.push(item);
    else if (phoneDigits !== null && text.includes(phoneDigits)) otherMatches.push(item);
  }
  return [...prefixMatches, ...otherMatches];
}

export function searchCustomers<Customer extends CatalogCustomer>(
  customers: Customer[],
  query: string,
): Customer[] {
  return searchItems(customers, query, ({ name, companyName, email, phone }) => [
    name,
    companyName,
    email,
    extractDigits(phone ?? ''),
  ]);
}

export function searchProducts(products: CatalogProduct[], query: string): CatalogProduct[] {
  return searchItems(products, query, ({ name, sku }) => [name, sku]);
}
