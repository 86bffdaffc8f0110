import { randomUUID } from 'node:crypto';
import type { NewProduct } from '../../src/modules/products/schemas.ts';

export interface DemoProduct {
  id: string;
  sku: string;
  name: string;
  price: number;
}

export const DEMO_PRODUCTS: DemoProduct[] = [
  { sku: 'DRL-18V', name: 'Cordless drill 18V', price: 18_900 },
  { sku: 'SAW-254', name: 'Miter saw 254 mm', price: 34_900 },
  { sku: 'SAW-184', name: 'Circular saw 184 mm', price: 15_900 },
  { sku: 'DRV-18V', name: 'Impact driver 18V', price: 14_900 },
  { sku: 'GRN-125', name: 'Angle grinder 125 mm', price: 8_950 },
  { sku: 'SND-ORB', name: 'Random orbit sander', price: 7_900 },
  { sku: 'BAT-5AH', name: 'Battery pack 18V 5 Ah', price: 9_900 },
  { sku: 'LSR-GRN', name: 'Cross-line laser level', price: 12_900 },
  { sku: 'BLD-184', name: 'Carbide blade 184 mm', price: 4_200 },
  { sku: 'BLD-254', name: 'Carbide blade 254 mm', price: 5_850 },
  { sku: 'BIT-HSS', name: 'Drill bit set, 29 pieces', price: 4_675 },
  { sku: 'DSC-120', name: 'Sanding discs 120 grit, 50', price: 1_899 },
  { sku: 'SCR-DCK', name: 'Deck screws 3 in, 1,000', price: 5_400 },
  { sku: 'SCR-DRY', name: 'Drywall screws, 5 lb', price: 2_250 },
  { sku: 'BLT-316', name: 'Stainless bolts M10, 100', price: 6_750 },
  { sku: 'ANC-WDG', name: 'Wedge anchors 1/2 in, 25', price: 3_120 },
  { sku: 'ADH-PU', name: 'Construction adhesive, 12', price: 7_188 },
  { sku: 'EPX-MAR', name: 'Marine epoxy kit, 1 gal', price: 11_400 },
  { sku: 'ROP-16', name: 'Dock line 5/8 in, 200 ft', price: 16_500 },
  { sku: 'TRP-HD', name: 'Heavy-duty tarp 20 × 30 ft', price: 9_600 },
  { sku: 'LAD-8FT', name: 'Fiberglass stepladder 8 ft', price: 17_900 },
  { sku: 'CLP-24', name: 'Bar clamp 24 in, pair', price: 3_995 },
  { sku: 'GLV-NIT', name: 'Nitrile work gloves, 12 pairs', price: 2_640 },
  { sku: 'MSK-N95', name: 'Dust masks N95, 20', price: 2_199 },
].map((product) => ({ id: randomUUID(), ...product }));

/** These have neither stock nor order history. */
export const UNTRACKED_DEMO_PRODUCTS: NewProduct[] = [
  { id: randomUUID(), sku: 'SRV-SHP', name: 'Blade sharpening', price: 1_500 },
  { id: randomUUID(), sku: 'BLD-165', name: 'Carbide blade 165 mm', price: 3_600, active: false },
];

export function getDemoProduct(sku: string): DemoProduct {
  const product = DEMO_PRODUCTS.find((candidate) => candidate.sku === sku);
  if (!product) throw new Error(`No demo product has sku=${sku}`);
  return product;
}

/** Turns quantities by SKU into document lines at the list price. */
export function buildDemoLines(
  quantities: Record<string, number>,
): { productId: string; quantity: number; unitPrice: number }[] {
  return Object.entries(quantities).map(([sku, quantity]) => {
    const { id, price } = getDemoProduct(sku);
    return { productId: id, quantity, unitPrice: price };
  });
}
