import { Directory, File } from 'expo-file-system';

/** The names of all files below `directory`, in expo-file-system's own in-memory mock. */
export function listFileNames(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : [entry.name]));
}

export function createFile(directory: Directory, path: string, text = ''): File {
  const file = new File(directory, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.writeSync(text);
  return file;
}

export function clearDirectory(directory: Directory) {
  directory.list().forEach((entry) => entry.delete());
}
