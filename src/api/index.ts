export { getAccessToken, handleUnauthorized } from './accessToken';
export { applyFieldErrors, type FieldErrorTarget } from './applyFieldErrors';
export { initializeApi } from './client';
export { describeApiError, describeError, type ErrorMessages } from './describeError';
export {
  createApiError,
  isConnectionError,
  parseErrorResponse,
  RequestError,
  toApiError,
  type ApiError,
} from './errors';
export { useApiMutation } from './hooks/useApiMutation';
export { useClientId } from './hooks/useClientId';
export { useErrorFeedback } from './hooks/useErrorFeedback';
export { useIsLaunchComplete } from './hooks/useIsLaunchComplete';
export { useIsOnline, useOfflineReason } from './hooks/useIsOnline';
export {
  fetchPagedList,
  usePagedList,
  type PagedList,
  type QueryState,
} from './hooks/usePagedList';
export { useShareDownload } from './hooks/useShareDownload';
export { useSheetMutation } from './hooks/useSheetMutation';
export { invalidateServerData } from './queryClient';
export { QueryProvider } from './QueryProvider';
export { refreshQueries } from './refreshQueries';
export { sendUpload, type UploadOptions } from './sendUpload';
export type { Session } from './sessionStorage';
export { getSession } from './sessionStore';
export { getCacheKey, logStorageError, parseStoredJson } from './storage';
