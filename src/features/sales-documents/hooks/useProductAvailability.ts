import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getProductAvailability, type ProductAvailability } from '@/api/generated';
import { useOfflineProducts } from '@/features/offline';

/**
 * Returns list prices and stock by product id. Until the server answers, and while offline, the
 * figures are the offline catalog's, whose stock covers all locations.
 */
export function useProductAvailability(
  productIds: string[],
  locationId: string | undefined,
): Map<string, ProductAvailability> {
  const catalogProducts = useOfflineProducts();
  const { data: currentProducts } = useQuery({
    queryKey: ['productAvailability', productIds, locationId],
    queryFn: async ({ signal }) => {
      const body = { productIds, locationId };
      return (await getProductAvailability({ body, signal, throwOnError: true })).data.items;
    },
    enabled: productIds.length > 0,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });

  return useMemo(() => {
    const cachedProducts = catalogProducts.map((product) => ({ ...product, active: true }));
    const products = [...cachedProducts, ...(currentProducts ?? [])];
    return new Map(products.map((product) => [product.id, product]));
  }, [catalogProducts, currentProducts]);
}
