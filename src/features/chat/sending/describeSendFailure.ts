import { describeApiError, type ApiError, type ErrorMessages } from '@/api';

import { SIZE_LIMIT_LABEL } from '../attachmentRules';
import { hasPendingUploads, type OutgoingMessage } from './outgoingMessage';

const ERROR_MESSAGES: ErrorMessages = {
  payload_too_large: `An attachment is over the ${SIZE_LIMIT_LABEL} limit.`,
  invalid_file: "An attachment is damaged, or is a kind of photo that can't be sent.",
  invalid_input: "This text is too long, or has characters that can't be sent.",
};

export function describeSendFailure(error: ApiError, message: OutgoingMessage): string {
  // The uploader reports a file that the system has purged in the same way as a network failure.
  if (error.kind === 'network' && hasPendingUploads(message)) {
    return "The upload didn't finish. Check your connection, or attach the file again.";
  }
  return describeApiError(error, ERROR_MESSAGES);
}
