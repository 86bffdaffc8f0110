import { createMultipartFormat } from '../../http/multipart.ts';
import { MAX_UPLOAD_BYTES, uploadSchema } from './schemas.ts';

/** For a route with `body: uploadSchema`, whose handler must pass the body to `storeMedia`. */
export const uploadFormat = createMultipartFormat(uploadSchema, MAX_UPLOAD_BYTES);
