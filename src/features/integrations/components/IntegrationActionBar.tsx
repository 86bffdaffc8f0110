import type { ReactElement } from 'react';

import { useApiMutation, useOfflineReason } from '@/api';
import type { Integration } from '@/api/generated';
import { replaceIntegrationKeyMutation } from '@/api/generated/@tanstack/react-query.gen';
import { ActionBar } from '@/components/layout';
import { Button, useConfirm } from '@/components/ui';
import { useTextSharing } from '@/features/contact';

import { formatSetupText } from '../describeIntegration';
import { INTEGRATION_KINDS } from '../integrationKinds';

interface IntegrationActionBarProps {
  integration: Integration;
  onKeyReplaced: (key: string | null) => void;
}

export function IntegrationActionBar({
  integration,
  onKeyReplaced,
}: IntegrationActionBarProps): ReactElement | null {
  const { keyReplacementConsequence } = INTEGRATION_KINDS[integration.kind];
  const setupText = formatSetupText(integration);
  const confirm = useConfirm();
  const { shareText } = useTextSharing();
  const offlineReason = useOfflineReason('replace the key');
  const replacement = useApiMutation(replaceIntegrationKeyMutation(), {
    successMessage: 'Key replaced',
    onSuccess: ({ key }) => onKeyReplaced(key),
  });
  if (!keyReplacementConsequence || !setupText) return null;

  const replaceKey = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Replace this key?',
      message: keyReplacementConsequence,
      confirmLabel: 'Replace',
      cancelLabel: 'Keep key',
      isDestructive: true,
    });
    if (isConfirmed) replacement.mutate({ path: { id: integration.id } });
  };

  return (
    <ActionBar disabledReason={offlineReason}>
      <Button
        variant="secondary"
        label="Replace key"
        disabled={offlineReason !== undefined}
        loading={replacement.isPending}
        onPress={replaceKey}
      />
      <Button label="Share setup" onPress={() => shareText(setupText)} />
    </ActionBar>
  );
}
