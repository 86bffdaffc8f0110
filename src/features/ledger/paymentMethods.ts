import type { IconName } from '@/components/ui';

/** The editor's choices. A storefront or an import can send any other text. */
export const PAYMENT_METHODS = [
  { name: 'Bank transfer', icon: 'business-outline' },
  { name: 'Card', icon: 'card-outline' },
  { name: 'Check', icon: 'cash-outline' },
  { name: 'Cash', icon: 'cash-outline' },
  { name: 'Other', icon: 'wallet-outline' },
] as const;

export function getMethodIcon(method: string): IconName {
  const knownMethod = PAYMENT_METHODS.find(
    ({ name }) => name.toLowerCase() === method.toLowerCase(),
  );
  return knownMethod?.icon ?? 'wallet-outline';
}

/** "Check 2291". */
export function describeMethod(method: string, reference: string | null): string {
  return reference ? `${method} ${reference}` : method;
}
