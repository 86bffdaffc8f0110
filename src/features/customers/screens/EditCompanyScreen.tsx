import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useApiMutation } from '@/api';
import type { Company } from '@/api/generated';
import {
  getCompanyOptions,
  updateCompanyMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { useDiscardConfirmation } from '@/components/layout';
import { EditorScreen, navigateBack, QueryContent } from '@/features/navigation';
import { KEEP_EDITS } from '@/utils';

import { companyFormSchema, toCompanyFormValues, toCompanyInput } from '../companyForm';
import { CompanyForm } from '../components/CompanyForm';

function EditCompanyForm({ company }: { company: Company }): ReactElement {
  const { id, version } = company;
  const form = useForm({
    resolver: zodResolver(companyFormSchema),
    values: toCompanyFormValues(company),
    resetOptions: KEEP_EDITS,
  });
  const { leaveWithoutConfirmation } = useDiscardConfirmation(form.formState.isDirty);
  const update = useApiMutation(updateCompanyMutation(), {
    form,
    successMessage: 'Company saved',
    onSuccess: () => leaveWithoutConfirmation(navigateBack),
  });

  return (
    <CompanyForm
      control={form.control}
      isSaving={update.isPending}
      onSave={form.handleSubmit((values) =>
        update.mutate({ path: { id }, body: { ...toCompanyInput(values), version } }),
      )}
    />
  );
}

export function EditCompanyScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const company = useQuery(getCompanyOptions({ path: { id } }));
  return (
    <EditorScreen title="Edit company">
      <QueryContent query={company} recordName="company">
        {(data) => <EditCompanyForm company={data} />}
      </QueryContent>
    </EditorScreen>
  );
}
