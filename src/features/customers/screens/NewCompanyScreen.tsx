import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useApiMutation, useClientId } from '@/api';
import type { Company } from '@/api/generated';
import { createCompanyMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useDiscardConfirmation } from '@/components/layout';
import { EditorScreen } from '@/features/navigation';
import { companyPicker } from '@/features/pickers';

import { companyFormSchema, toCompanyFormValues, toCompanyInput } from '../companyForm';
import { CompanyForm } from '../components/CompanyForm';

export function NewCompanyScreen(): ReactElement {
  const { requestId, searchText = '' } = useLocalSearchParams<{
    requestId?: string;
    searchText?: string;
  }>();
  const { clientId } = useClientId();
  const form = useForm({
    resolver: zodResolver(companyFormSchema),
    defaultValues: toCompanyFormValues({ name: searchText.trim() }),
  });
  const { leaveWithoutConfirmation } = useDiscardConfirmation(form.formState.isDirty);

  function leaveEditor(company: Company): void {
    if (requestId) companyPicker.submitChoiceFromEditor(requestId, company);
    else router.replace(`/companies/${company.id}`);
  }

  const create = useApiMutation(createCompanyMutation(), {
    form,
    successMessage: 'Company saved',
    onSuccess: (company) => leaveWithoutConfirmation(() => leaveEditor(company)),
  });

  return (
    <EditorScreen title="New company">
      <CompanyForm
        control={form.control}
        isSaving={create.isPending}
        onSave={form.handleSubmit((values) =>
          create.mutate({ body: { ...toCompanyInput(values), id: clientId } }),
        )}
      />
    </EditorScreen>
  );
}
