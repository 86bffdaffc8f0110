import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { describeError, useApiMutation, useOfflineReason } from '@/api';
import type { TeamMember } from '@/api/generated';
import { resetUserPasswordMutation } from '@/api/generated/@tanstack/react-query.gen';
import { FormSheet, TextField } from '@/components/ui';

import { ASSIGNED_PASSWORD_PROPS, newPasswordSchema } from '../newPassword';

const resetFormSchema = z.object({ password: newPasswordSchema });

interface ResetPasswordSheetProps {
  member: TeamMember;
  onClose: () => void;
}

export function ResetPasswordSheet({ member, onClose }: ResetPasswordSheetProps): ReactElement {
  const offlineReason = useOfflineReason('reset a password');
  const form = useForm({ resolver: zodResolver(resetFormSchema), defaultValues: { password: '' } });
  const reset = useApiMutation(resetUserPasswordMutation(), {
    successMessage: 'Password reset',
    onSuccess: onClose,
    // The sheet shows the error itself.
    onError: () => undefined,
  });

  return (
    <FormSheet
      title="Reset password"
      message={`${member.name} will be signed out on every device. Give them the new password yourself.`}
      submitLabel="Save password"
      onSubmit={form.handleSubmit((body) => reset.mutate({ path: { id: member.id }, body }))}
      onClose={onClose}
      isDirty={form.formState.isDirty}
      isSubmitting={reset.isPending}
      errorMessage={reset.isError ? describeError(reset.error) : null}
      disabledReason={offlineReason}
    >
      <TextField
        {...ASSIGNED_PASSWORD_PROPS}
        control={form.control}
        name="password"
        label="New password"
      />
    </FormSheet>
  );
}
