import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useApiMutation, useClientId } from '@/api';
import type { LocationSummary } from '@/api/generated';
import { createProductMutation } from '@/api/generated/@tanstack/react-query.gen';
import { FormBody, useDiscardConfirmation } from '@/components/layout';
import {
  Card,
  MetadataText,
  MoneyField,
  SectionHeader,
  SwitchField,
  TextField,
} from '@/components/ui';
import { navigateBack, SubmitBar } from '@/features/navigation';

import { useConfirmExistingSku } from '../hooks/useConfirmExistingSku';
import {
  createProductFormValues,
  MAX_QUANTITY_LENGTH,
  productFormSchema,
  type ProductInput,
} from '../productForm';

export function ProductForm({ locations }: { locations: LocationSummary[] }): ReactElement {
  const { returnsToPicker } = useLocalSearchParams<{ returnsToPicker?: string }>();
  const { clientId } = useClientId();
  const confirmExistingSku = useConfirmExistingSku();
  const form = useForm({
    resolver: zodResolver(productFormSchema),
    defaultValues: createProductFormValues(locations),
  });
  const { control, formState } = form;
  const { leaveWithoutConfirmation } = useDiscardConfirmation(formState.isDirty);
  const create = useApiMutation(createProductMutation(), {
    form,
    fieldMessages: { price: 'Enter a smaller price' },
    successMessage: ({ id }) => (id === clientId ? 'Product added' : 'Product updated'),
    onSuccess: ({ id }) =>
      leaveWithoutConfirmation(
        returnsToPicker ? navigateBack : () => router.replace(`/products/${id}`),
      ),
  });

  async function saveProduct(input: ProductInput): Promise<void> {
    const body = { ...input, id: clientId };
    if (await confirmExistingSku(body)) create.mutate({ body });
  }

  return (
    <FormBody
      footer={
        <SubmitBar
          label="Save product"
          offlineAction="add a product"
          loading={formState.isSubmitting || create.isPending}
          onPress={form.handleSubmit(saveProduct)}
        />
      }
    >
      <TextField control={control} name="name" label="Name" maxLength={200} returnKeyType="next" />
      <TextField
        control={control}
        name="sku"
        label="SKU"
        hint="Enter an existing SKU to update that product."
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={200}
        returnKeyType="next"
      />
      <MoneyField control={control} name="price" label="Price" />
      <Card>
        <SwitchField
          control={control}
          name="active"
          title="For sale"
          subtitle="Can be added to orders and quotes"
        />
      </Card>

      <SectionHeader title="Opening stock (optional)" className="mt-2" />
      <MetadataText className="-mt-1.5">
        Leave empty for a service, or anything whose stock you don&apos;t track.
      </MetadataText>
      {locations.map(({ id, name }, index) => (
        <TextField
          key={id}
          control={control}
          name={`openingStock.${id}`}
          label={name}
          suffix="on hand"
          keyboardType="number-pad"
          maxLength={MAX_QUANTITY_LENGTH}
          returnKeyType={index < locations.length - 1 ? 'next' : 'done'}
        />
      ))}
    </FormBody>
  );
}
