import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { LocalFile, LocalPhoto } from './localFile';

export type PhotoSource = 'camera' | 'library';

type PhotoResult =
  { status: 'picked'; photos: LocalPhoto[] } | { status: 'cancelled' } | { status: 'denied' };

export interface FilePicker {
  pickPhotos: (options: { source: PhotoSource; limit: number }) => Promise<PhotoResult>;
  /** Resolves with an empty array when the user cancels. */
  pickFiles: (options?: { mimeTypes?: string[]; multiple?: boolean }) => Promise<LocalFile[]>;
}

// The server cannot decode HEIC. iOS converts it in the compatible representation mode, and
// Android re-encodes it at any quality below 1.
const photoOptions: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.95,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function toPhotoResult({ assets }: ImagePicker.ImagePickerResult): PhotoResult {
  if (!assets) return { status: 'cancelled' };
  const photos = assets.map((asset) => ({
    uri: asset.uri,
    name: asset.fileName ?? 'Photo.jpg',
    mimeType: asset.mimeType ?? 'image/jpeg',
    bytes: asset.fileSize ?? new File(asset.uri).size,
    width: asset.width,
    height: asset.height,
  }));
  return { status: 'picked', photos };
}

function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

async function takePhoto(): Promise<PhotoResult> {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };
  try {
    return toPhotoResult(await ImagePicker.launchCameraAsync(photoOptions));
  } catch (error) {
    // On Android 9 and earlier the launch also requests the storage permission.
    if (isPermissionError(error)) return { status: 'denied' };
    throw error;
  }
}

// The system photo picker runs in another process and needs no library permission.
async function pickLibraryPhotos(limit: number): Promise<PhotoResult> {
  return toPhotoResult(
    await ImagePicker.launchImageLibraryAsync({
      ...photoOptions,
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    }),
  );
}

export const nativeFilePicker: FilePicker = {
  pickPhotos: ({ source, limit }) => (source === 'camera' ? takePhoto() : pickLibraryPhotos(limit)),

  async pickFiles({ mimeTypes = ['*/*'], multiple = false } = {}) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, multiple });
    return (assets ?? []).map((asset) => ({
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
      bytes: asset.size ?? new File(asset.uri).size,
    }));
  },
};
