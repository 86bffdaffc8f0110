import type { ReactElement, ReactNode } from 'react';

import { useOfflineReason } from '@/api';
import type { ImportLayout } from '@/api/generated';
import { ActionBar, ScrollBody } from '@/components/layout';
import { Button, Card, CardSection, Row, StatusStepper, type Action } from '@/components/ui';
import { formatFileSize, joinMetadata } from '@/utils';

import { ENTITY_TYPES } from '../entityTypes';
import type { ImportRequest } from '../uploadImportFile';

const STEPS = ['File', 'Preview', 'Import', 'Done'] as const;
const STOPPED = { label: 'Stopped', icon: 'alert-circle-outline', tone: 'danger' } as const;
const PLATFORM_NAMES: Record<ImportLayout, string | null> = {
  tillside: null,
  shopify: 'Shopify',
  woocommerce: 'WooCommerce',
};

export interface StepProps {
  request: ImportRequest;
  onStart: (request: ImportRequest) => void;
  onReset: () => void;
  onChooseFile: () => Promise<void>;
}

interface StepLayoutProps {
  request: ImportRequest;
  layout?: ImportLayout | null;
  outcome?: 'stopped' | 'done';
  /** Disabled while offline, unless `outcome` is `done`. */
  primaryAction?: Action;
  secondaryAction?: Action;
  children: ReactNode;
}

/** The frame of each step that follows the choice of a file. */
export function StepLayout(props: StepLayoutProps): ReactElement {
  const { request, layout, outcome, primaryAction, secondaryAction, children } = props;
  const { name, icon, tone } = ENTITY_TYPES[request.entityType];
  const offlineReason = useOfflineReason('import a file');
  const disabledReason = primaryAction && outcome !== 'done' ? offlineReason : undefined;
  const activeStep = request.dryRun ? 'Preview' : 'Import';

  return (
    <>
      <ScrollBody>
        <Card>
          <Row
            icon={icon}
            tone={tone}
            title={request.file.name}
            subtitle={joinMetadata(
              name,
              layout && PLATFORM_NAMES[layout],
              formatFileSize(request.file.bytes),
            )}
          />
          <CardSection>
            <StatusStepper
              steps={STEPS}
              currentIndex={STEPS.indexOf(outcome === 'done' ? 'Done' : activeStep)}
              interruption={outcome === 'stopped' ? STOPPED : undefined}
            />
          </CardSection>
        </Card>
        {children}
      </ScrollBody>
      {(primaryAction ?? secondaryAction) && (
        <ActionBar disabledReason={disabledReason}>
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
          {primaryAction && (
            <Button
              {...primaryAction}
              disabled={disabledReason !== undefined || primaryAction.disabled}
            />
          )}
        </ActionBar>
      )}
    </>
  );
}
