import { Directory, Paths } from 'expo-file-system';

/** expo-print and expo-document-picker choose the last two names. */
export const CACHE_DIRECTORY_NAMES = {
  exports: 'Exports',
  print: 'Print',
  picker: 'DocumentPicker',
};

export function deleteCacheDirectory(...pathSegments: string[]): void {
  const directory = new Directory(Paths.cache, ...pathSegments);
  if (directory.exists) directory.delete();
}
