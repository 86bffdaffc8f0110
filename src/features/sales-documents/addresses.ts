import type { IconName } from '@/components/ui';

export type AddressName = 'shippingAddress' | 'billingAddress';

export const ADDRESS_TYPES: Record<AddressName, { title: string; icon: IconName }> = {
  shippingAddress: { title: 'Ship to', icon: 'location-outline' },
  billingAddress: { title: 'Bill to', icon: 'mail-outline' },
};

export function formatAddressLine(address: string): string {
  return address.replace(/,?\s*\n\s*/g, ', ');
}
