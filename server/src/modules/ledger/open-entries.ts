import { and, desc, eq } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';
import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { LedgerDraft } from './ledger-draft.ts';
import { ledgerEntries, type LedgerEntry } from './tables.ts';

/** The types of entry that can be reversed, with the references that check constraints require. */
interface ReversibleReferences {
  allocation: { paymentId: string; invoiceId: string };
  write_off: { invoiceId: string };
}

type ReversibleType = keyof ReversibleReferences;

function hasType<Entry extends LedgerEntry, Type extends ReversibleType>(
  entry: Entry,
  type: Type,
): entry is Entry & ReversibleReferences[Type] {
  return entry.type === type;
}

export async function getReversibleEntry<Type extends ReversibleType>(
  { database, store }: StoreContext,
  type: Type,
  entryId: string,
): Promise<LedgerEntry & ReversibleReferences[Type]> {
  const [entry] = await database
    .select()
    .from(ledgerEntries)
    .where(matchRecord(ledgerEntries, store.id, entryId));
  if (!entry || !hasType(entry, type)) throw createNotFoundError(type, entryId);
  return entry;
}

/** Returns the entries of one invoice or payment, newest first, the draft's unsaved ones included. */
export async function listEntries(
  draft: LedgerDraft,
  reference: 'invoiceId' | 'paymentId',
  id: string,
): Promise<LedgerEntry[]> {
  const { database, store } = draft.transaction;
  const unsavedEntries = draft.entries.filter((entry) => entry[reference] === id).reverse();
  const trackedRow = (reference === 'invoiceId' ? draft.invoices : draft.payments).get(id);
  if (trackedRow && !trackedRow.stored) return unsavedEntries;

  const savedEntries = await database
    .select()
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.storeId, store.id), eq(ledgerEntries[reference], id)))
    .orderBy(desc(ledgerEntries.sequence));
  return [...unsavedEntries, ...savedEntries];
}

/** Keeps the entries of `type` that the reversals among `entries` have not reduced to zero. */
export function filterOpenEntries<Entry extends LedgerEntry, Type extends ReversibleType>(
  entries: Entry[],
  type: Type,
): (Entry & ReversibleReferences[Type] & { remainingAmount: number })[] {
  const reversalsByEntryId = Map.groupBy(entries, (entry) => entry.reversedEntryId);
  return entries.flatMap((entry) => {
    if (!hasType(entry, type)) return [];
    const reversals = reversalsByEntryId.get(entry.id) ?? [];
    const remainingAmount = entry.amount - sumBy(reversals, (reversal) => reversal.amount);
    return remainingAmount > 0 ? [{ ...entry, remainingAmount }] : [];
  });
}
