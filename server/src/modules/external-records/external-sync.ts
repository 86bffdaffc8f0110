import type { StoreContext } from '../../context.ts';
import type { RollupIncrements } from '../rollups/rollup-increments.ts';
import type { CatalogChanges } from './catalog-changes.ts';

/**
 * One transaction that writes batches of external records. `runStorefrontSync` and `runImportSync`
 * create it, and decide when the rows are locked for which the store's other writers wait.
 */
export interface ExternalSync {
  transaction: StoreContext;
  source: 'storefront' | 'import';
  shouldNotify: boolean;
  /** A sync that has rejected a record is rolled back. */
  rejectedCount: number;
  catalogChanges: CatalogChanges;
  prepareBatch?: () => Promise<void>;
  issueInvoiceNumbers: (count: number) => Promise<string[]>;
  addRollupIncrements: (increments: RollupIncrements) => Promise<void>;
}
