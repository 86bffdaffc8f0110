import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { UiProvider } from '@/components/layout/UiProvider';
import { ServicesProvider, type Services } from '@/services';
import { FormatProvider } from '@/utils';

import { createTestServices } from './testServices';

interface RenderComponentOptions {
  services?: Services;
  currency?: string;
  exponent?: number;
  timezone?: string;
  locale?: string;
}

/** Renders `element` with the services, UI and format providers, but no router and no server. */
export function renderComponent(element: ReactElement, options: RenderComponentOptions = {}) {
  const { services = createTestServices(), ...formatOptions } = options;

  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesProvider services={services}>
        <FormatProvider
          currency="USD"
          exponent={2}
          timezone="UTC"
          locale="en-US"
          {...formatOptions}
        >
          <UiProvider>{children}</UiProvider>
        </FormatProvider>
      </ServicesProvider>
    );
  }

  return render(element, { wrapper: Providers });
}
