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

export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) throw new Error('useFormatters requires a FormatProvider ancestor');
  return formatters;
}
