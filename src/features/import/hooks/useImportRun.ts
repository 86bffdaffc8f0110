import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { invalidateServerData, toApiError } from '@/api';
import type { ImportRun } from '@/api/generated';
import { getImportOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useFeedback } from '@/components/ui';
import { useRefreshCatalog } from '@/features/offline';
import { useMountCheck } from '@/hooks';
import { useServices } from '@/services';

import { uploadImportFile, type ImportRequest } from '../uploadImportFile';
import { POLL_INTERVAL_MS, waitForImportRun } from '../waitForImportRun';

/** The server registers a run shortly after the last byte, so an earlier 404 proves nothing. */
const REGISTRATION_DELAY_MS = 3000;

export type ImportState =
  | { step: 'waiting' | 'uploading' | 'running' | 'reconnecting'; progress: number }
  | { step: 'failed'; error: Error }
  | { step: 'finished'; run: ImportRun };

interface ImportControls {
  /** Undefined until `startRun`, and after `resetRun`. */
  request: ImportRequest | undefined;
  state: ImportState;
  startRun: (request: ImportRequest) => void;
  resetRun: () => void;
}

/** A 4xx means that no run started, except `invalid_file`, whose run holds the rejections. */
function mayHaveRun(uploadError: Error): boolean {
  const { status, code } = toApiError(uploadError);
  return status === null || status >= 500 || code === 'invalid_file';
}

function isFinished(run: ImportRun | undefined): boolean {
  return run !== undefined && run.status !== 'running';
}

/** Polls the run by its id, for its progress and for its result if the upload's response is lost. */
export function useImportRun(): ImportControls {
  const { uploader } = useServices();
  const refreshCatalog = useRefreshCatalog();
  const isMounted = useMountCheck();
  const [cancelledRunId, setCancelledRunId] = useState<string>();
  const [sentFraction, setSentFraction] = useState(0);
  const [failedAt, setFailedAt] = useState(Infinity);
  const controllerRef = useRef<AbortController>(null);

  const upload = useMutation({
    mutationFn: async (request: ImportRequest & { id: string; signal: AbortSignal }) => {
      // The server completes a cancelled dry run, and rejects every other file until then.
      if (cancelledRunId) await waitForImportRun(cancelledRunId, request.signal);
      if (!request.signal.aborted) setCancelledRunId(undefined);
      return uploadImportFile(uploader, { ...request, onProgress: setSentFraction });
    },
    // Unlike `useImportCompletion`, this also runs after the screen has unmounted.
    onSettled: (_run, _error, { id, dryRun, signal }) => {
      if (dryRun) return;
      void waitForImportRun(id, signal).then(() => {
        if (!isMounted()) refreshCatalog();
      });
    },
  });

  function hasNoRun(poll: { error: unknown; errorUpdatedAt: number }): boolean {
    if (!upload.error) return false;
    const isNotFound = toApiError(poll.error).status === 404;
    return (
      !mayHaveRun(upload.error) ||
      (isNotFound && poll.errorUpdatedAt > failedAt + REGISTRATION_DELAY_MS)
    );
  }

  const isAwaitingResult = upload.isError || (upload.isPending && sentFraction >= 1);
  const poll = useQuery({
    ...getImportOptions({ path: { id: upload.variables?.id ?? '' } }),
    enabled: ({ state }) => isAwaitingResult && !isFinished(state.data) && !hasNoRun(state),
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
    gcTime: 0,
    meta: { persist: false },
  });
  const run = upload.data ?? poll.data;
  useImportCompletion(run?.status === 'imported');

  function getState(): ImportState {
    if (run && isFinished(run)) return { step: 'finished', run };
    if (upload.error && hasNoRun(poll)) return { step: 'failed', error: upload.error };
    if (cancelledRunId) return { step: 'waiting', progress: 0 };
    if (!isAwaitingResult) return { step: 'uploading', progress: sentFraction };
    const isDisconnected =
      upload.isError && (poll.isPaused || poll.errorUpdatedAt > poll.dataUpdatedAt);
    return { step: isDisconnected ? 'reconnecting' : 'running', progress: run?.progress ?? 0 };
  }

  return {
    request: upload.variables,
    state: getState(),
    startRun: (request) => {
      controllerRef.current = new AbortController();
      setSentFraction(0);
      setFailedAt(Infinity);
      upload.mutate(
        { ...request, id: randomUUID(), signal: controllerRef.current.signal },
        { onError: () => setFailedAt(Date.now()) },
      );
    },
    resetRun: () => {
      if (isAwaitingResult && !isFinished(run)) setCancelledRunId(upload.variables.id);
      upload.reset();
      controllerRef.current?.abort();
    },
  };
}

function useImportCompletion(isImported: boolean): void {
  const queryClient = useQueryClient();
  const { showSuccess } = useFeedback();
  const refreshCatalog = useRefreshCatalog();
  useEffect(() => {
    if (!isImported) return;
    showSuccess('File imported');
    void invalidateServerData(queryClient);
    refreshCatalog();
  }, [isImported, queryClient, refreshCatalog, showSuccess]);
}
