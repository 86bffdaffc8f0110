import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { assertCurrentVersion } from '../../http/record-version.ts';
import { createOnce } from '../idempotency/create-once.ts';
import type { SearchColumnValues } from '../search/search-text.ts';
import { changeStoreRecords } from '../stores/announce-change.ts';
import { deriveCompanyColumns } from './derive-company-columns.ts';
import { getCompany } from './get-company.ts';
import type { CompanyDetail, CompanyInput, CompanyUpdate, NewCompany } from './schemas.ts';
import { companies, type Company } from './tables.ts';

export async function createCompany(
  context: StoreContext,
  input: NewCompany,
): Promise<CompanyDetail> {
  await createOnce(context, 'company', input, ({ database, store, now }) =>
    database.insert(companies).values({
      ...toCompanyFields(input),
      storeId: store.id,
      id: input.id,
      lastUsedAt: now,
      createdAt: now,
    }),
  );
  return getCompany(context, input.id);
}

/** New payment terms apply to later invoices only. */
export async function updateCompany(
  context: StoreContext,
  companyId: string,
  input: CompanyUpdate,
): Promise<CompanyDetail> {
  await changeStoreRecords(context, async ({ database, store }) => {
    const isCompany = matchRecord(companies, store.id, companyId);
    const [company] = await database.select().from(companies).where(isCompany).for('no key update');
    if (!company) throw createNotFoundError('company', companyId);
    assertCurrentVersion(input.version, company.version);

    await database
      .update(companies)
      .set({ ...toCompanyFields(input), version: company.version + 1 })
      .where(isCompany);
  });
  return getCompany(context, companyId);
}

function toCompanyFields(
  input: CompanyInput,
): Pick<Company, keyof CompanyInput> & SearchColumnValues {
  return {
    name: input.name,
    taxId: input.taxId || null,
    paymentTermsDays: input.paymentTermsDays ?? null,
    ...deriveCompanyColumns(input),
  };
}
