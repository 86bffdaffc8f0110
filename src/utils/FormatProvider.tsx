import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';

import { createFormatters, type Formatters } from './formatters';
import { deviceLocale } from './numbers';

const FormattersContext = createContext<Formatters | null>(null);

interface FormatProviderProps {
  currency: string;
  exponent: number;
  timezone: string;
  locale?: string;
  children: ReactNode;
}

export function FormatProvider({
  currency,
  exponent,
  timezone,
  locale = deviceLocale,
  children,
}: FormatProviderProps): ReactElement {
  const formatters = useMemo(
    () => createFormatters({ currency, exponent, timezone, locale }),
    [currency, exponent, timezone, locale],
  );
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

/** Returns null where there is no store: while signed out, and inside a portal. */
export function useOptionalFormatters(): Formatters | null {
  return useContext(FormattersContext);
}

export function useFormatters(): Formatters {
  const formatters = useOptionalFormatters();
  if (!formatters) throw new Error('useFormatters requires a FormatProvider ancestor');
  return formatters;
}
