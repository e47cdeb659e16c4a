import { requireNativeModule } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Implemented in mobile/modules/backup-exclusion. */
interface BackupExclusionModule {
  excludeFromBackup: (directoryUri: string) => void;
}

/** Resolves the path on every call, because iOS moves the app's container on update. */
export function getPrivateDirectory(...pathSegments: string[]): Directory {
  return new Directory(Paths.document, ...pathSegments);
}

/** Creates an app-private directory, unless it exists, and keeps it out of the OS backups. */
export function createPrivateDirectory(...pathSegments: string[]): Directory {
  const directory = getPrivateDirectory(...pathSegments);
  directory.create({ idempotent: true, intermediates: true });
  // On Android, the manifest turns backups off for the whole app.
  if (Platform.OS === 'ios') {
    requireNativeModule<BackupExclusionModule>('BackupExclusion').excludeFromBackup(directory.uri);
  }
  return directory;
}
