import { Directory, Paths } from 'expo-file-system';

/** Does nothing if the directory does not exist. */
export function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}
