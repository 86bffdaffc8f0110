import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { listLocationsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { usePermissions } from '@/features/auth';
import { EditorScreen, ForbiddenState, QueryContent } from '@/features/navigation';

import { ProductForm } from '../components/ProductForm';

export function NewProductScreen(): ReactElement {
  const { canManageStore } = usePermissions();
  const locations = useQuery(listLocationsOptions());

  return (
    <EditorScreen title="Add product">
      {canManageStore ? (
        <QueryContent query={locations}>
          {({ items }) => <ProductForm locations={items.filter(({ active }) => active)} />}
        </QueryContent>
      ) : (
        <ForbiddenState />
      )}
    </EditorScreen>
  );
}
