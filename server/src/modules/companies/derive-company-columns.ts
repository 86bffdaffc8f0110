import { deriveSearchColumns, type SearchColumnValues, splitWords } from '../search/search-text.ts';

export function deriveCompanyColumns({
  name,
  taxId,
}: {
  name: string;
  taxId?: string | null;
}): SearchColumnValues {
  return deriveSearchColumns(name, [taxId, splitWords(taxId ?? '').join('')]);
}
