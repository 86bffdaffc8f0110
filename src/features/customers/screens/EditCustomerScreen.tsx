import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useApiMutation } from '@/api';
import type { Customer } from '@/api/generated';
import {
  getCustomerOptions,
  updateCustomerMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { FormBody, useDiscardConfirmation } from '@/components/layout';
import { EditorScreen, navigateBack, QueryContent, SubmitBar } from '@/features/navigation';
import { KEEP_EDITS } from '@/utils';

import { CustomerFields } from '../components/CustomerFields';
import { DuplicateNotices } from '../components/DuplicateNotices';
import { customerFormSchema, toCustomerFormValues, toCustomerInput } from '../customerForm';

function EditCustomerForm({ customer }: { customer: Customer }): ReactElement {
  const { id, version } = customer;
  const form = useForm({
    resolver: zodResolver(customerFormSchema),
    values: toCustomerFormValues(customer),
    resetOptions: KEEP_EDITS,
  });
  const { leaveWithoutConfirmation } = useDiscardConfirmation(form.formState.isDirty);
  const update = useApiMutation(updateCustomerMutation(), {
    form,
    successMessage: 'Customer saved',
    onSuccess: () => leaveWithoutConfirmation(navigateBack),
  });
  const saveCustomer = form.handleSubmit((values) =>
    update.mutate({ path: { id }, body: { ...toCustomerInput(values), version } }),
  );

  return (
    <FormBody
      footer={
        <SubmitBar
          label="Save customer"
          offlineAction="edit a customer"
          loading={update.isPending}
          onPress={saveCustomer}
        />
      }
    >
      <CustomerFields
        form={form}
        duplicateNotices={<DuplicateNotices control={form.control} excludedId={id} />}
      />
    </FormBody>
  );
}

export function EditCustomerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const customer = useQuery(getCustomerOptions({ path: { id } }));
  return (
    <EditorScreen title="Edit customer">
      <QueryContent query={customer} recordName="customer">
        {(data) => <EditCustomerForm customer={data} />}
      </QueryContent>
    </EditorScreen>
  );
}
