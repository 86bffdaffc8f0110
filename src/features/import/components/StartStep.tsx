import type { ReactElement } from 'react';

import { useOfflineReason, useShareDownload } from '@/api';
import type { ImportEntityType } from '@/api/generated';
import { zImportEntityType } from '@/api/generated/zod.gen';
import { ActionBar, ScrollBody } from '@/components/layout';
import {
  ActionRow,
  Button,
  Card,
  CardSection,
  MetadataText,
  RadioRow,
  SectionHeader,
  Text,
} from '@/components/ui';

import { ENTITY_TYPES } from '../entityTypes';
import { MAX_FILE_MEGABYTES } from '../uploadImportFile';
import { LatestImportSection } from './LatestImportSection';

interface StartStepProps {
  entityType: ImportEntityType;
  onChange: (entityType: ImportEntityType) => void;
  onChooseFile: () => Promise<void>;
}

export function StartStep({ entityType, onChange, onChooseFile }: StartStepProps): ReactElement {
  const offlineReason = useOfflineReason('import a file');
  const { isDownloading, shareDownload } = useShareDownload();

  function shareTemplate(): void {
    shareDownload({
      path: `/api/imports/templates/${entityType}`,
      fileName: `${entityType}-template.csv`,
      failureMessage: "Couldn't get the template. Check your connection and try again.",
    });
  }

  return (
    <>
      <ScrollBody>
        <LatestImportSection />
        <SectionHeader title="What to import" trailingText="Best in this order" />
        <Card>
          {zImportEntityType.options.map((option) => (
            <RadioRow
              key={option}
              title={ENTITY_TYPES[option].name}
              subtitle={ENTITY_TYPES[option].sources}
              icon={ENTITY_TYPES[option].icon}
              tone={ENTITY_TYPES[option].tone}
              checked={option === entityType}
              onPress={() => onChange(option)}
            />
          ))}
        </Card>
        <SectionHeader title="Your own file" />
        <Card>
          <CardSection className="gap-1">
            <Text>It needs the columns {ENTITY_TYPES[entityType].requiredColumns}.</Text>
            <MetadataText>{`CSV, up to ${MAX_FILE_MEGABYTES} MB. You see a preview first.`}</MetadataText>
          </CardSection>
          <ActionRow
            icon="share-outline"
            label="Share template"
            disabled={offlineReason !== undefined || isDownloading}
            onPress={shareTemplate}
          />
        </Card>
      </ScrollBody>
      <ActionBar disabledReason={offlineReason}>
        <Button label="Choose file" disabled={offlineReason !== undefined} onPress={onChooseFile} />
      </ActionBar>
    </>
  );
}
