import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useSheetMutation } from '@/api';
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
  const form = useForm({ resolver: zodResolver(resetFormSchema), defaultValues: { password: '' } });
  const { mutate, sheetProps } = useSheetMutation(resetUserPasswordMutation(), {
    successMessage: 'Password reset',
    offlineAction: 'reset a password',
    onClose,
  });

  return (
    <FormSheet
      {...sheetProps}
      title="Reset password"
      message={`${member.name} will be signed out on every device. Give them the new password yourself.`}
      submitLabel="Save password"
      onSubmit={form.handleSubmit((body) => mutate({ path: { id: member.id }, body }))}
      isDirty={form.formState.isDirty}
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
