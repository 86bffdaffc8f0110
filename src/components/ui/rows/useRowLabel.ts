import { Children, isValidElement, type ReactNode } from 'react';

import { useOptionalFormatters, type Formatters } from '@/utils';

import { Badge } from '../Badge';
import { Money } from '../Money';

interface TextBearingProps {
  amount?: number;
  label?: string;
  children?: ReactNode;
}

/** Returns undefined if `node` contains a component whose text cannot be read from its props. */
function extractText(node: ReactNode, formatters: Formatters | null): string | undefined {
  const texts = Children.toArray(node).map((child) => {
    if (typeof child === 'string' || typeof child === 'number') return String(child);
    if (!isValidElement<TextBearingProps>(child)) return undefined;
    const { amount = 0, label, children } = child.props;
    if (child.type === Money) return formatters?.formatMoney(amount);
    if (child.type === Badge) return label;
    return children === undefined ? undefined : extractText(children, formatters);
  });
  return texts.includes(undefined) ? undefined : texts.join('');
}

/**
 * Joins the texts of a row's slots into its accessibility label. Returns undefined when one cannot
 * be read, so that the platform reads the rendered text instead of an incomplete label.
 */
export function useRowLabel(...slots: ReactNode[]): string | undefined {
  const formatters = useOptionalFormatters();
  const texts = slots.map((slot) => extractText(slot, formatters));
  return texts.includes(undefined) ? undefined : [...new Set(texts.filter(Boolean))].join(', ');
}
