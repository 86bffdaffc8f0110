import { sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecords } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { indexById } from '../../db/rows.ts';
import { ApiError, createInputError, createNotFoundError } from '../../http/api-error.ts';
import { MAX_AMOUNT } from '../../http/fields.ts';
import { type CustomerWithTerms, resolveCustomer } from '../customers/resolve-customer.ts';
import { products } from '../products/tables.ts';
import type { DocumentInput } from './schemas.ts';
import { computeTotals, type DocumentTotals } from './totals.ts';

export interface DocumentLine {
  position: number;
  productId: string;
  productName: string;
  sku: string;
  quantity: number;
  unitPrice: number;
  lineTotal: number;
}

export interface DocumentFields extends DocumentTotals {
  customerId: string;
  billingAddress: string | null;
  shippingAddress: string | null;
  notes: string;
}

/** The validated content of an order or a quote, ready to be stored. */
export interface ComposedDocument {
  customer: CustomerWithTerms;
  fields: DocumentFields;
  lines: DocumentLine[];
}

/** The stored document that an edit replaces. */
export interface EditedDocument {
  customerId: string;
  taxRatePpm: number;
  lines: { productId: string | null; productName: string; sku: string }[];
}

const selectProducts = definePreparedQuery('select_document_products', (database) =>
  database
    .select({
      id: products.id,
      productName: products.name,
      sku: products.sku,
      active: products.active,
    })
    .from(products)
    .where(matchRecords(products, sql.placeholder('storeId'), sql.placeholder('productIds'))),
);

/**
 * Resolves the customer and the products of `input`, and computes its totals. An edit keeps the
 * document's product names, and its tax rate unless the customer changes.
 */
export async function composeDocument(
  context: StoreContext,
  input: DocumentInput,
  editedDocument?: EditedDocument,
): Promise<ComposedDocument> {
  const customer = await resolveCustomer(context, input.customerId);
  const lines = await composeLines(context, input.lines, editedDocument?.lines ?? []);

  const currentTaxRatePpm = customer.taxExempt ? 0 : context.store.taxRatePpm;
  const {
    discountAmount = 0,
    shippingAmount = 0,
    billingAddress = customer.billingAddress,
    shippingAddress = customer.shippingAddress,
    notes = '',
  } = input;
  const taxRatePpm =
    editedDocument?.customerId === customer.id ? editedDocument.taxRatePpm : currentTaxRatePpm;
  const totals = computeTotals({ lines, discountAmount, shippingAmount, taxRatePpm });
  assertValidTotals(totals, input.expectedTotal);

  return {
    customer,
    lines,
    fields: { ...totals, customerId: customer.id, billingAddress, shippingAddress, notes },
  };
}

async function composeLines(
  { database, store }: StoreContext,
  inputLines: DocumentInput['lines'],
  storedLines: EditedDocument['lines'],
): Promise<DocumentLine[]> {
  const productIds = inputLines.map((line) => line.productId);
  const productsById = indexById(await selectProducts(database, { storeId: store.id, productIds }));

  return inputLines.map(({ productId, quantity, unitPrice }, position) => {
    const field = `lines.${position}.productId`;
    const product = productsById.get(productId);
    if (!product) throw createNotFoundError('product', productId, field);

    const storedLine = storedLines.find((line) => line.productId === productId);
    if (!product.active && !storedLine) {
      throw new ApiError('product_inactive', `product with sku=${product.sku} is inactive`, {
        fieldErrors: { [field]: 'must be an active product' },
        details: { sku: product.sku },
      });
    }
    const { productName, sku } = storedLine ?? product;
    return {
      position,
      productId,
      productName,
      sku,
      quantity,
      unitPrice,
      lineTotal: quantity * unitPrice,
    };
  });
}

function assertValidTotals(totals: DocumentTotals, expectedTotal: number | undefined): void {
  const { subtotal, discountAmount, taxRatePpm, tax, total } = totals;
  if (discountAmount > subtotal) {
    throw createInputError({ discountAmount: `${discountAmount} exceeds subtotal=${subtotal}` });
  }
  if (Math.max(subtotal, total) > MAX_AMOUNT) {
    throw createInputError({ lines: `subtotal and total must be at most ${MAX_AMOUNT}` });
  }
  if (expectedTotal !== undefined && expectedTotal !== total) {
    throw new ApiError(
      'total_mismatch',
      `expectedTotal=${expectedTotal} differs from total=${total}`,
      {
        details: { total, tax, taxRatePpm },
      },
    );
  }
}
