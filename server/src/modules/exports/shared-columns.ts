import { sql } from 'drizzle-orm';
import { matchRecord } from '../../db/expressions.ts';
import { companies } from '../companies/tables.ts';
import { customers } from '../customers/tables.ts';
import type { Invoice } from '../invoices/tables.ts';
import type { Cell } from './csv-format.ts';

type Columns<Row> = Record<string, (row: Row) => Cell>;

export const customerFields = {
  customerName: customers.name,
  email: customers.email,
  companyName: sql<string | null>`(
    select ${companies.name} from ${companies}
    where ${matchRecord(companies, customers.storeId, customers.companyId)})`,
};

export const CUSTOMER_COLUMNS: Columns<Record<keyof typeof customerFields, string | null>> = {
  Customer: (row) => row.customerName,
  'E-mail': (row) => row.email,
  Company: (row) => row.companyName,
};

export const INVOICE_AMOUNT_COLUMNS: Columns<{ invoice: Invoice }> = {
  Discount: ({ invoice }) => ({ minorUnits: invoice.discountAmount }),
  Shipping: ({ invoice }) => ({ minorUnits: invoice.shippingAmount }),
  Tax: ({ invoice }) => ({ minorUnits: invoice.tax }),
  Total: ({ invoice }) => ({ minorUnits: invoice.total }),
  Refunded: ({ invoice }) => ({ minorUnits: invoice.refundedTotal }),
  'Written off': ({ invoice }) => ({ minorUnits: invoice.writtenOffTotal }),
  Paid: ({ invoice }) => ({ minorUnits: invoice.appliedTotal }),
  Outstanding: ({ invoice }) => ({ minorUnits: invoice.amountDue }),
};
