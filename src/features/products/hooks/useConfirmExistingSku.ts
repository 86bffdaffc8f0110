import { useErrorFeedback } from '@/api';
import { listProducts, type NewProduct } from '@/api/generated';
import { useConfirm } from '@/components/ui';
import { useFormatters } from '@/utils';

/** Returns a function that resolves to true if the SKU is new, or the user agrees to update it. */
export function useConfirmExistingSku(): (product: NewProduct) => Promise<boolean> {
  const confirm = useConfirm();
  const showErrorFeedback = useErrorFeedback();
  const { formatMoney } = useFormatters();

  async function confirmExistingSku({
    id,
    sku,
    active,
    openingStock = [],
  }: NewProduct): Promise<boolean> {
    const [existing] = (await listProducts({ query: { sku } })).data.items;
    // The same id means that this form created the product and the response was lost.
    if (!existing || existing.id === id) return true;
    const fields = openingStock.length > 0 ? 'name, price and stock on hand' : 'name and price';
    const saleChange = active ? ' It goes back on sale.' : ' It will no longer be for sale.';
    return confirm({
      title: `Update ${existing.sku}?`,
      message: `This SKU belongs to ${existing.name}, at ${formatMoney(existing.price)}. Saving replaces its ${fields}.${active === existing.active ? '' : saleChange}`,
      confirmLabel: 'Update product',
      cancelLabel: 'Keep editing',
    });
  }

  return (product) =>
    confirmExistingSku(product).catch((error: unknown) => {
      showErrorFeedback(error);
      return false;
    });
}
