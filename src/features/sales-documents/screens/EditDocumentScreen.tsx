import { useState, type ReactElement } from 'react';

import { useOfflineReason, type QueryState } from '@/api';
import { EditorScreen, navigateBack, QueryContent } from '@/features/navigation';
import { useFocusCheck } from '@/hooks';
import { useFormatters } from '@/utils';

import { DocumentEditor } from '../components/editor/DocumentEditor';
import type { DocumentKind, SalesDocument } from '../documentForm';
import { useDocumentUpdate, type DocumentUpdate } from '../hooks/useDocumentUpdate';
import { getStoredValues } from '../initialValues';

interface EditOptions {
  kind: DocumentKind;
  isEditable: boolean;
  sendUpdate: (update: DocumentUpdate) => Promise<unknown>;
}

function EditForm({
  kind,
  isEditable,
  sendUpdate,
  document,
}: EditOptions & { document: SalesDocument }): ReactElement {
  const { getToday } = useFormatters();
  const isFocused = useFocusCheck();
  const offlineReason = useOfflineReason('save changes');
  const saveUpdate = useDocumentUpdate(kind, sendUpdate);
  // `document` is refetched in the background, but the edit is based on the version that it opened.
  const [{ version, initialValues }] = useState(() => ({
    version: document.version,
    initialValues: getStoredValues(document, getToday()),
  }));

  return (
    <DocumentEditor
      kind={kind}
      initialValues={initialValues}
      storedDocument={document}
      disabledReason={isEditable ? offlineReason : `This ${kind} can no longer be edited.`}
      onSave={async (values, { total }) => {
        const isSaved = await saveUpdate({ values, version, expectedTotal: total });
        return isSaved && isFocused() ? { leaveEditor: navigateBack } : null;
      }}
    />
  );
}

export function EditDocumentScreen({
  query,
  ...options
}: EditOptions & { query: QueryState<SalesDocument> }): ReactElement {
  return (
    <EditorScreen title={`Edit ${query.data?.number ?? options.kind}`}>
      <QueryContent query={query} recordName={options.kind}>
        {(document) => <EditForm {...options} document={document} />}
      </QueryContent>
    </EditorScreen>
  );
}
