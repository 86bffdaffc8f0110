import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useApiMutation } from '@/api';
import { updateStoreSettingsMutation } from '@/api/generated/@tanstack/react-query.gen';
import { FormBody, useDiscardConfirmation } from '@/components/layout';
import { Card, MetadataText, ValueRow } from '@/components/ui';
import { usePermissions, useSession } from '@/features/auth';
import { DetailScreen, ForbiddenState, navigateBack, SubmitBar } from '@/features/navigation';
import { KEEP_EDITS } from '@/utils';

import { SettingsFields } from '../components/SettingsFields';
import { pickChangedSettings, settingsFormSchema, toFormValues } from '../settingsForm';

function SettingsForm(): ReactElement {
  const { store } = useSession();
  const form = useForm({
    resolver: zodResolver(settingsFormSchema),
    values: toFormValues(store),
    resetOptions: KEEP_EDITS,
  });
  const { leaveWithoutConfirmation } = useDiscardConfirmation(form.formState.isDirty);
  const update = useApiMutation(updateStoreSettingsMutation(), {
    form,
    successMessage: 'Settings saved',
    onSuccess: () => leaveWithoutConfirmation(navigateBack),
  });
  const saveSettings = form.handleSubmit((settings) =>
    update.mutate({ body: pickChangedSettings(settings, store) }),
  );

  return (
    <FormBody
      footer={
        <SubmitBar
          label="Save settings"
          offlineAction="save settings"
          loading={update.isPending}
          onPress={saveSettings}
        />
      }
    >
      <SettingsFields control={form.control} />
      <Card padded>
        <ValueRow label="Currency" value={store.currency} />
        <ValueRow label="Time zone" value={store.timezone.replaceAll('_', ' ')} />
        <MetadataText>These were set when the store was created.</MetadataText>
      </Card>
    </FormBody>
  );
}

export function StoreSettingsScreen(): ReactElement {
  const { canManageStore } = usePermissions();
  return (
    <DetailScreen title="Store settings">
      {canManageStore ? <SettingsForm /> : <ForbiddenState />}
    </DetailScreen>
  );
}
