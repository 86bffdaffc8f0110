import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useApiMutation, useClientId } from '@/api';
import type { LocationSummary } from '@/api/generated';
import {
  createLocationMutation,
  updateLocationMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { FormBody, useDiscardConfirmation } from '@/components/layout';
import { TextField } from '@/components/ui';
import { usePermissions } from '@/features/auth';
import { ForbiddenState, navigateBack, SubmitBar } from '@/features/navigation';
import { KEEP_EDITS } from '@/utils';

const locationFormSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name'),
  addressText: z.string().trim(),
});

/** Edits `location`, or creates one. */
export function LocationForm({ location }: { location?: LocationSummary }): ReactElement {
  const { canManageStore } = usePermissions();
  const { clientId } = useClientId();
  const form = useForm({
    resolver: zodResolver(locationFormSchema),
    values: { name: location?.name ?? '', addressText: location?.addressText ?? '' },
    resetOptions: KEEP_EDITS,
  });
  const { leaveWithoutConfirmation } = useDiscardConfirmation(form.formState.isDirty);
  const mutationOptions = {
    form,
    successMessage: 'Location saved',
    onSuccess: () => leaveWithoutConfirmation(navigateBack),
  };
  const create = useApiMutation(createLocationMutation(), mutationOptions);
  const update = useApiMutation(updateLocationMutation(), mutationOptions);
  const saveLocation = form.handleSubmit((body) =>
    location
      ? update.mutate({ path: { id: location.id }, body })
      : create.mutate({ body: { ...body, id: clientId } }),
  );

  if (!canManageStore) return <ForbiddenState />;
  return (
    <FormBody
      footer={
        <SubmitBar
          label="Save location"
          offlineAction="save a location"
          loading={create.isPending || update.isPending}
          onPress={saveLocation}
        />
      }
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        hint="A warehouse, a shop or a van: anywhere you keep stock."
        maxLength={200}
        returnKeyType="next"
      />
      <TextField
        control={form.control}
        name="addressText"
        label="Address (optional)"
        multiline
        autoCapitalize="words"
        maxLength={1000}
      />
    </FormBody>
  );
}
