import { useEffect, useEffectEvent } from 'react';
import type { UseFieldArrayAppend } from 'react-hook-form';

import type { CatalogProduct } from '@/api/generated';
import { usePickCustomer, usePickProducts } from '@/features/pickers';

import type { DocumentForm, DocumentFormValues } from '../documentForm';

const USER_CHANGE = { shouldDirty: true, shouldValidate: true };

interface DocumentPickers {
  chooseCustomer: () => Promise<void>;
  addProducts: () => Promise<void>;
}

/** Fills the form from the pickers. On mount it opens those that the form still needs, in turn. */
export function useDocumentPickers(
  { getValues, setValue }: DocumentForm,
  appendLines: UseFieldArrayAppend<DocumentFormValues, 'lines'>,
): DocumentPickers {
  const pickCustomer = usePickCustomer();
  const pickProducts = usePickProducts();

  async function chooseCustomer(): Promise<void> {
    const customer = await pickCustomer();
    if (!customer || customer.id === getValues('customer')?.id) return;
    setValue('customer', customer, USER_CHANGE);
    // The goods must not go to the previous customer's address.
    setValue('shippingAddress', null);
    setValue('billingAddress', null);
  }

  function addProduct({ id, name, sku, price }: CatalogProduct): void {
    const index = getValues('lines').findIndex((line) => line.productId === id);
    if (index === -1) {
      appendLines(
        { productId: id, name, sku, quantity: 1, unitPrice: price },
        { shouldFocus: false },
      );
    } else {
      const quantityName = `lines.${index}.quantity` as const;
      setValue(quantityName, getValues(quantityName) + 1, USER_CHANGE);
    }
  }

  async function addProducts(): Promise<void> {
    (await pickProducts()).forEach(addProduct);
  }

  const openInitialPickers = useEffectEvent(async () => {
    if (!getValues('customer')) await chooseCustomer();
    if (getValues('customer') && getValues('lines').length === 0) await addProducts();
  });
  useEffect(() => void openInitialPickers(), []);

  return { chooseCustomer, addProducts };
}
