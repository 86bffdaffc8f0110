import { deriveSearchColumns, type SearchColumnValues, splitWords } from '../search/search-text.ts';

/** Two SKUs name the same product when they differ only in case. */
export function normalizeSku(sku: string): string {
  return sku.toLowerCase();
}

export function deriveProductColumns({
  sku,
  name,
}: {
  sku: string;
  name: string;
}): SearchColumnValues & { normalizedSku: string } {
  return {
    ...deriveSearchColumns(name, [sku, splitWords(sku).join('')]),
    normalizedSku: normalizeSku(sku),
  };
}
