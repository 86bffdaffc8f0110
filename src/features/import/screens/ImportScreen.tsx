import { useState, type ReactElement } from 'react';

import type { ImportEntityType } from '@/api/generated';
import { useFeedback } from '@/components/ui';
import { usePermissions } from '@/features/auth';
import { DetailScreen, ForbiddenState } from '@/features/navigation';
import { useServices } from '@/services';

import { FailureStep } from '../components/FailureStep';
import { FinishedStep } from '../components/FinishedStep';
import { ProgressStep } from '../components/ProgressStep';
import { StartStep } from '../components/StartStep';
import { useImportRun } from '../hooks/useImportRun';

function ImportSteps(): ReactElement {
  const { filePicker } = useServices();
  const { showError } = useFeedback();
  const [selectedType, setSelectedType] = useState<ImportEntityType>('products');
  const { request, state, startRun, resetRun } = useImportRun();
  const entityType = request?.entityType ?? selectedType;

  async function chooseFile(): Promise<void> {
    try {
      // No MIME type filter, because file providers label a CSV file in many different ways.
      const [file] = await filePicker.pickFiles();
      if (file) startRun({ file, entityType, dryRun: true, conventions: {} });
    } catch {
      showError("Couldn't open that file. Try again.");
    }
  }

  if (!request) {
    return (
      <StartStep entityType={entityType} onChange={setSelectedType} onChooseFile={chooseFile} />
    );
  }
  const stepProps = { request, onStart: startRun, onReset: resetRun, onChooseFile: chooseFile };
  if (state.step === 'finished') return <FinishedStep {...stepProps} run={state.run} />;
  if (state.step === 'failed') return <FailureStep {...stepProps} error={state.error} />;
  return <ProgressStep {...stepProps} {...state} />;
}

export function ImportScreen(): ReactElement {
  const { canManageStore } = usePermissions();
  return (
    <DetailScreen title="Import">
      {canManageStore ? <ImportSteps /> : <ForbiddenState />}
    </DetailScreen>
  );
}
