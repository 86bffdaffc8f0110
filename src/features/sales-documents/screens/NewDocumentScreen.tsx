import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { QueryState } from '@/api';
import { ScrollBody } from '@/components/layout';
import { DetailSkeleton } from '@/components/ui';
import { EditorScreen, QueryContent } from '@/features/navigation';
import { useQueuedCreate } from '@/features/offline';

import { DocumentEditor } from '../components/editor/DocumentEditor';
import type { DocumentKind, SalesDocument } from '../documentForm';
import { toDraft } from '../documentInput';
import { useInitialValues } from '../hooks/useInitialValues';

interface NewDocumentScreenProps {
  kind: DocumentKind;
  /** The document to copy, for a reorder or a duplicate. */
  source?: QueryState<SalesDocument>;
}

function describeCopy({ number, lines }: SalesDocument): string {
  const omittedNames = lines.filter((line) => !line.productId).map((line) => line.productName);
  const summary = `Copied from ${number}, with its prices.`;
  return omittedNames.length === 0
    ? summary
    : `${summary} Left out, since they aren't among your products: ${omittedNames.join(', ')}.`;
}

/** Creates an order or a quote through the offline queue, or edits an unsent one. */
export function NewDocumentScreen({ kind, source }: NewDocumentScreenProps): ReactElement {
  const { customerId, entryId } = useLocalSearchParams<{ customerId?: string; entryId?: string }>();
  const { editedEntry, saveDraft } = useQueuedCreate(kind, entryId);
  const initialValues = useInitialValues(kind, { editedEntry, source, customerId });
  const isRedirecting = entryId !== undefined && !editedEntry;

  function renderContent(): ReactElement {
    if (source && !initialValues) {
      return (
        <QueryContent query={source} recordName={kind}>
          {() => null}
        </QueryContent>
      );
    }
    if (!initialValues || isRedirecting)
      return (
        <ScrollBody>
          <DetailSkeleton />
        </ScrollBody>
      );
    return (
      <DocumentEditor
        kind={kind}
        initialValues={initialValues}
        notice={source?.data && describeCopy(source.data)}
        onSave={(values, totals) => saveDraft(toDraft(kind, values, totals))}
      />
    );
  }

  return (
    <EditorScreen title={`${entryId ? 'Edit' : 'New'} ${kind}`}>{renderContent()}</EditorScreen>
  );
}
