import type { CatalogProduct, ProductSummary } from '@/api/generated';
import type { BadgeProps } from '@/components/ui';
import { formatNumber } from '@/utils';

/** A product from the server, or its shorter copy in the offline catalog. */
export type ListedProduct = CatalogProduct & Partial<ProductSummary>;

/** Returns a badge only for a product that needs attention. */
export function getStockBadge({
  active,
  available,
  isLowStock,
}: ListedProduct): BadgeProps | undefined {
  if (active === false) return { label: 'Inactive', tone: 'neutral' };
  if (available !== null && available <= 0) return { label: 'Out of stock', tone: 'danger' };
  return isLowStock ? { label: 'Low stock', tone: 'warning' } : undefined;
}

export function describeAvailability(available: number | null): string {
  if (available === null) return 'Not tracked';
  return `${formatNumber(Math.abs(available))} ${available < 0 ? 'oversold' : 'available'}`;
}
