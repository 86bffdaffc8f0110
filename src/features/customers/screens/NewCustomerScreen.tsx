import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { CatalogCustomer } from '@/api/generated';
import { getCompanyOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ActionBar, FormBody, useDiscardConfirmation } from '@/components/layout';
import { Button, type Action } from '@/components/ui';
import { EditorScreen, QueryContent } from '@/features/navigation';
import { useQueuedCreate } from '@/features/offline';
import { customerPicker, type CompanyChoice } from '@/features/pickers';
import { useFocusCheck } from '@/hooks';

import { CustomerFields } from '../components/CustomerFields';
import { DuplicateNotices } from '../components/DuplicateNotices';
import {
  customerFormSchema,
  parseSearchText,
  toCustomerFormValues,
  toCustomerInput,
  type CustomerFormValues,
} from '../customerForm';
import type { DuplicateMatch } from '../hooks/useDuplicateCustomers';

/** The last three come from the customer picker. */
type Params = Partial<
  Record<'companyId' | 'entryId' | 'requestId' | 'searchText' | 'excludePending', string>
>;

function NewCustomerForm({ company }: { company?: CompanyChoice }): ReactElement {
  const { entryId, requestId = '', searchText, excludePending } = useLocalSearchParams<Params>();
  const { editedEntry, saveDraft } = useQueuedCreate('customer', entryId);
  const isFocused = useFocusCheck();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    resolver: zodResolver(customerFormSchema),
    defaultValues: toCustomerFormValues(
      editedEntry
        ? { ...editedEntry.input, ...editedEntry.preview }
        : { ...parseSearchText(searchText), companyId: company?.id, companyName: company?.name },
    ),
  });
  const { isDirty, isSubmitting } = form.formState;
  // Leaving does not cancel a submission, so there is nothing to discard during one.
  const { leaveWithoutConfirmation } = useDiscardConfirmation(isDirty && !isSubmitting);

  function canSubmitToPicker(isPending: boolean): boolean {
    return requestId !== '' && !(isPending && excludePending);
  }

  function submitToPicker(customer: CatalogCustomer): void {
    if (!isFocused()) return;
    leaveWithoutConfirmation(() => customerPicker.submitChoiceFromEditor(requestId, customer));
  }

  function getDuplicateAction({ customer, isPending }: DuplicateMatch): Action | undefined {
    if (!canSubmitToPicker(isPending)) return undefined;
    return { label: 'Use this customer', onPress: () => submitToPicker(customer) };
  }

  async function saveCustomer(values: CustomerFormValues): Promise<void> {
    const input = toCustomerInput(values);
    const preview = { companyName: values.companyName };
    const saved = await saveDraft({ kind: 'customer', input, preview }, form);
    if (!saved) return;
    setIsSaved(true);
    if (canSubmitToPicker(!saved.record)) submitToPicker({ ...input, ...preview, id: saved.id });
    else leaveWithoutConfirmation(saved.leaveEditor);
  }

  return (
    <FormBody
      footer={
        <ActionBar>
          <Button
            label="Save customer"
            loading={isSubmitting}
            onPress={form.handleSubmit(saveCustomer)}
          />
        </ActionBar>
      }
    >
      <CustomerFields
        form={form}
        duplicateNotices={
          // From the moment that it is queued, the customer would be its own duplicate.
          !isSubmitting &&
          !isSaved && (
            <DuplicateNotices
              control={form.control}
              excludedId={entryId}
              getAction={getDuplicateAction}
            />
          )
        }
      />
    </FormBody>
  );
}

function NewContactForm({ companyId }: { companyId: string }): ReactElement {
  const company = useQuery(getCompanyOptions({ path: { id: companyId } }));
  return (
    <QueryContent query={company} recordName="company">
      {(data) => <NewCustomerForm company={data} />}
    </QueryContent>
  );
}

export function NewCustomerScreen(): ReactElement {
  const { companyId, entryId } = useLocalSearchParams<Params>();
  return (
    <EditorScreen title={entryId ? 'Edit customer' : 'New customer'}>
      {companyId ? <NewContactForm companyId={companyId} /> : <NewCustomerForm />}
    </EditorScreen>
  );
}
