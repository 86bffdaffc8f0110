import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useApiMutation, useClientId } from '@/api';
import { createUserMutation } from '@/api/generated/@tanstack/react-query.gen';
import { zRole } from '@/api/generated/zod.gen';
import { FormBody, useDiscardConfirmation } from '@/components/layout';
import { SectionHeader, TextField } from '@/components/ui';
import { SubmitBar } from '@/features/navigation';

import { TEAM_ERROR_MESSAGES } from '../errorMessages';
import { ASSIGNED_PASSWORD_PROPS, newPasswordSchema } from '../newPassword';
import { RoleChoices } from './RoleChoices';

const userFormSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name'),
  email: z.string().trim().check(z.email('Enter a valid e-mail')),
  password: newPasswordSchema,
  role: zRole,
});

export function NewUserForm(): ReactElement {
  const { clientId } = useClientId();
  const form = useForm<z.infer<typeof userFormSchema>>({
    resolver: zodResolver(userFormSchema),
    defaultValues: { name: '', email: '', password: '', role: 'staff' },
  });
  const { control } = form;
  const { field: roleField } = useController({ control, name: 'role' });
  const { leaveWithoutConfirmation } = useDiscardConfirmation(form.formState.isDirty);
  const creation = useApiMutation(createUserMutation(), {
    form,
    errorMessages: TEAM_ERROR_MESSAGES,
    successMessage: 'User added',
    onSuccess: ({ id }) => leaveWithoutConfirmation(() => router.replace(`/team/${id}`)),
  });

  return (
    <FormBody
      footer={
        <SubmitBar
          label="Save user"
          offlineAction="add a user"
          loading={creation.isPending}
          onPress={form.handleSubmit((values) =>
            creation.mutate({ body: { ...values, id: clientId } }),
          )}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        maxLength={200}
        returnKeyType="next"
      />
      <TextField
        control={control}
        name="email"
        label="E-mail"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={254}
        returnKeyType="next"
      />
      <TextField
        {...ASSIGNED_PASSWORD_PROPS}
        control={control}
        name="password"
        label="Password"
        hint={`${ASSIGNED_PASSWORD_PROPS.hint} Give it to them yourself.`}
      />
      <SectionHeader title="Role" />
      <RoleChoices value={roleField.value} onChange={roleField.onChange} />
    </FormBody>
  );
}
