import type { ReactElement } from 'react';

import { useApiMutation, useIsOnline } from '@/api';
import type { Integration } from '@/api/generated';
import { updateIntegrationMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Switch, useConfirm } from '@/components/ui';

import { INTEGRATION_KINDS } from '../integrationKinds';

export function IntegrationSwitch({ integration }: { integration: Integration }): ReactElement {
  const { name, disabledConsequence } = INTEGRATION_KINDS[integration.kind];
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const update = useApiMutation(updateIntegrationMutation(), {
    successMessage: ({ enabled }) => `${name} turned ${enabled ? 'on' : 'off'}`,
  });

  async function setEnabled(enabled: boolean): Promise<void> {
    const isConfirmed =
      enabled ||
      (await confirm({
        title: `Turn off ${name.toLowerCase()}?`,
        message: disabledConsequence,
        confirmLabel: 'Turn off',
        cancelLabel: 'Keep on',
        isDestructive: true,
      }));
    if (isConfirmed) update.mutate({ path: { id: integration.id }, body: { enabled } });
  }

  return (
    <Switch
      accessibilityLabel={name}
      value={update.isPending ? update.variables.body.enabled : integration.enabled}
      disabled={!isOnline || update.isPending}
      onChange={setEnabled}
    />
  );
}
