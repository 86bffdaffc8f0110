import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useApiMutation } from '@/api';
import { changePasswordMutation } from '@/api/generated/@tanstack/react-query.gen';
import { FormBody, useDiscardConfirmation } from '@/components/layout';
import { Notice, TextField } from '@/components/ui';
import { DetailScreen, navigateBack, SubmitBar } from '@/features/navigation';
import { NEW_PASSWORD_PROPS, newPasswordSchema } from '@/features/team';

const passwordFormSchema = z
  .object({
    currentPassword: z.string().min(1, 'Enter your current password'),
    newPassword: newPasswordSchema,
    repeatedPassword: z.string(),
  })
  .refine(({ newPassword, repeatedPassword }) => newPassword === repeatedPassword, {
    path: ['repeatedPassword'],
    error: 'Enter the same password again',
  });

export function ChangePasswordScreen(): ReactElement {
  const form = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
  });
  const { leaveWithoutConfirmation } = useDiscardConfirmation(form.formState.isDirty);
  const change = useApiMutation(changePasswordMutation(), {
    form,
    errorMessages: { incorrect_password: "That isn't your current password." },
    successMessage: 'Password changed',
    onSuccess: () => leaveWithoutConfirmation(navigateBack),
  });
  const savePassword = form.handleSubmit(({ currentPassword, newPassword }) =>
    change.mutate({ body: { currentPassword, newPassword } }),
  );

  return (
    <DetailScreen title="Change password">
      <FormBody
        footer={
          <SubmitBar
            label="Save password"
            offlineAction="change your password"
            loading={change.isPending}
            onPress={savePassword}
          />
        }
      >
        <TextField
          secureTextEntry
          control={form.control}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
          returnKeyType="next"
        />
        <TextField
          {...NEW_PASSWORD_PROPS}
          control={form.control}
          name="newPassword"
          label="New password"
          autoComplete="new-password"
          returnKeyType="next"
        />
        <TextField
          secureTextEntry
          control={form.control}
          name="repeatedPassword"
          label="Repeat new password"
          autoComplete="new-password"
        />
        <Notice message="You'll stay signed in on this phone, and be signed out everywhere else." />
      </FormBody>
    </DetailScreen>
  );
}
