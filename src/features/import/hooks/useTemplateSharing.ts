import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getAccessToken } from '@/api';
import type { ImportEntityType } from '@/api/generated';
import { useFeedback } from '@/components/ui';
import { useSession } from '@/features/auth';
import { useServices } from '@/services';

export function useTemplateSharing(): UseMutationResult<void, Error, ImportEntityType> {
  const { baseUrl } = useSession();
  const { sharing } = useServices();
  const { showError } = useFeedback();

  return useMutation({
    mutationFn: async (entityType) =>
      sharing.shareDownload({
        url: `${baseUrl}/api/imports/templates/${entityType}`,
        headers: { Authorization: `Bearer ${await getAccessToken()}` },
        fileName: `${entityType}-template.csv`,
      }),
    onError: () => showError("Couldn't get the template. Check your connection and try again."),
  });
}
