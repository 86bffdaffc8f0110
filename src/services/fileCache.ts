import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const OWN_DIRECTORY_NAMES = ['shared', 'photos'] as const;
/** Where expo-document-picker, expo-image-picker and expo-print write their results. */
const LIBRARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'Print'];

export interface FileCache {
  /** Deletes the copies of every file that was picked, shared or displayed. */
  clearFiles: () => Promise<void>;
}

/** Returns a directory that `clearFiles` deletes, and creates it if it is missing. */
export function getCacheDirectory(name: (typeof OWN_DIRECTORY_NAMES)[number]): Directory {
  const directory = new Directory(Paths.cache, name);
  directory.create({ idempotent: true });
  return directory;
}

export const nativeFileCache: FileCache = {
  async clearFiles() {
    // The rest of the cache directory holds files that are in use, such as fonts.
    for (const name of [...OWN_DIRECTORY_NAMES, ...LIBRARY_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    await Image.clearDiskCache();
  },
};
