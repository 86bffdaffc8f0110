import { createBlobUploader } from '../stand-ins/blobUploader';

export const browserUploader = createBlobUploader(async (file) => {
  const response = await fetch(file.uri);
  return response.blob();
});
