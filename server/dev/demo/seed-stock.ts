import { randomUUID } from 'node:crypto';
import { getOnlyRow } from '../../src/db/rows.ts';
import { runInTransaction } from '../../src/db/transaction.ts';
import { setOnHandStock } from '../../src/modules/inventory/set-on-hand-stock.ts';
import { listLocations } from '../../src/modules/locations/list-locations.ts';
import { createLocation, updateLocation } from '../../src/modules/locations/save-location.ts';
import { DEMO_PRODUCTS } from './demo-products.ts';
import { createPastContext, type DemoStore } from './demo-store.ts';

/** Warehouse and counter quantities. The recent orders take the first two below the threshold. */
const SCARCE_QUANTITIES_BY_SKU: Record<string, [number, number]> = {
  'SAW-254': [5, 1],
  'LSR-GRN': [4, 3],
  'SND-ORB': [2, 1],
  'SCR-DRY': [0, 0],
};

export async function seedStock(demo: DemoStore): Promise<void> {
  const context = createPastContext(demo, 'owner', 7);
  const warehouse = getOnlyRow((await listLocations(context)).items);
  await updateLocation(context, warehouse.id, {
    name: 'Main warehouse',
    addressText: '800 Wharf Road\nPortland, OR 97217',
  });
  const counter = await createLocation(context, {
    id: randomUUID(),
    name: 'Trade counter',
    addressText: '15 Market Street\nSalem, OR 97301',
  });

  const counts = DEMO_PRODUCTS.flatMap(({ id: productId, sku }, index) => {
    const [warehouseQuantity, counterQuantity] = SCARCE_QUANTITIES_BY_SKU[sku] ?? [
      36 + ((index * 37) % 120),
      4 + ((index * 5) % 17),
    ];
    return [
      { productId, locationId: warehouse.id, onHand: warehouseQuantity },
      { productId, locationId: counter.id, onHand: counterQuantity },
    ];
  });
  await runInTransaction(context, (transaction) => setOnHandStock(transaction, counts));
}
