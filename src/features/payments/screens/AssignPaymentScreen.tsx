import { useIsMutating, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getAllocationProposalOptions } from '@/api/generated/@tanstack/react-query.gen';
import { usePermissions } from '@/features/auth';
import { EditorScreen, ForbiddenState, QueryContent } from '@/features/navigation';

import { AssignmentForm } from '../components/AssignmentForm';
import { NothingToAssign } from '../components/NothingToAssign';
import { ASSIGNMENT_MUTATION_KEY } from '../hooks/useAssignmentForm';

export function AssignPaymentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { canManagePayments } = usePermissions();
  const isSaving = useIsMutating({ mutationKey: ASSIGNMENT_MUTATION_KEY }) > 0;
  // A refetch during the save would replace the form just before the screen closes.
  const query = useQuery({ ...getAllocationProposalOptions({ path: { id } }), enabled: !isSaving });

  return (
    <EditorScreen title="Assign payment" query={query}>
      {canManagePayments ? (
        <QueryContent query={query} recordName="payment">
          {(proposal) =>
            proposal.payment.unapplied > 0 && proposal.invoices.length > 0 ? (
              <AssignmentForm proposal={proposal} />
            ) : (
              <NothingToAssign payment={proposal.payment} />
            )
          }
        </QueryContent>
      ) : (
        <ForbiddenState />
      )}
    </EditorScreen>
  );
}
