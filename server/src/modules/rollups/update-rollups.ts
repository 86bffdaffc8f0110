import type { Database } from '../../db/database.ts';
import { incrementRows } from '../../db/increment-rows.ts';
import type { RollupIncrements } from './rollup-increments.ts';
import { customerSales, dailyTotals, productSales } from './tables.ts';
import { updateCustomerCounts } from './update-customer-counts.ts';

/** Call it last in a transaction: a store's other writers wait for the rows that it locks. */
export async function updateRollups(
  database: Database,
  increments: RollupIncrements,
): Promise<void> {
  await incrementRows(database, productSales, increments.productSales);
  await incrementRows(database, customerSales, increments.customerSales);
  await updateCustomerCounts(database, increments.customerSales);
  await incrementRows(database, dailyTotals, increments.dailyTotals);
}
