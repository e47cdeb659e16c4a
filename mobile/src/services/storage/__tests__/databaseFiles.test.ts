import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { deviceDatabaseFiles } from '../databaseFiles';
import { getPrivateDirectory } from '../privateDirectory';

const mockExcludeFromBackup = jest.fn();
const mockDatabase = {
  execAsync: jest.fn(),
  getFirstAsync: jest.fn(),
  prepareAsync: jest.fn(),
  closeAsync: jest.fn(),
};

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(() => Promise.resolve(mockDatabase)) }));
jest.mock('expo', () => {
  const expo = jest.requireActual<{ requireNativeModule: (name: string) => unknown }>('expo');
  return {
    ...expo,
    requireNativeModule: (name: string) =>
      name === 'BackupExclusion'
        ? { excludeFromBackup: mockExcludeFromBackup }
        : expo.requireNativeModule(name),
  };
});

beforeEach(() => {
  jest.clearAllMocks();
  mockDatabase.getFirstAsync.mockResolvedValue({ cipher_version: '4.6.1' });
});

/** Creates the file where SQLite would. */
async function createDatabaseFile(userId: string) {
  await deviceDatabaseFiles.openDatabase(userId, 'ab12');
  const [fileName = '', , directoryUri = ''] = jest.mocked(openDatabaseAsync).mock.lastCall ?? [];
  new File(directoryUri, fileName).create();
}

test('sets the key before any other statement', async () => {
  await deviceDatabaseFiles.openDatabase('user', 'ab12');

  expect(mockDatabase.execAsync).toHaveBeenNthCalledWith(1, `PRAGMA key = "x'ab12'"`);
});

test('refuses a build without SQLCipher before it writes', async () => {
  mockDatabase.getFirstAsync.mockResolvedValue(null);

  await expect(deviceDatabaseFiles.openDatabase('user', 'ab12')).rejects.toThrow('lacks SQLCipher');

  expect(mockDatabase.execAsync).toHaveBeenCalledTimes(1);
  expect(mockDatabase.closeAsync).toHaveBeenCalled();
});

test('excludes the directory from backups on iOS only', async () => {
  await deviceDatabaseFiles.openDatabase('user', 'ab12');

  const directoryUri = jest.mocked(openDatabaseAsync).mock.lastCall?.[2];
  expect(mockExcludeFromBackup.mock.calls).toEqual(Platform.OS === 'ios' ? [[directoryUri]] : []);
});

test('reports the error of a statement, not that of its finalization', async () => {
  mockDatabase.prepareAsync.mockResolvedValue({
    executeForRawResultAsync: () => Promise.reject(new Error('database or disk is full')),
    finalizeAsync: () => Promise.reject(new Error('finalizeAsync has failed')),
  });
  const connection = await deviceDatabaseFiles.openDatabase('user', 'ab12');

  await expect(connection.execute('commit', [])).rejects.toThrow('database or disk is full');
});

test('archiving keeps the file in another directory', async () => {
  await createDatabaseFile('archived-user');

  await deviceDatabaseFiles.archiveDatabase('archived-user');

  expect(await deviceDatabaseFiles.hasDatabase('archived-user')).toBe(false);
  const archives = getPrivateDirectory('databases', 'archived-user').list();
  expect(archives.map(({ uri }) => new File(uri, 'active', 'diary.db').exists)).toEqual([true]);
});

test('deleting leaves the database of another account', async () => {
  await createDatabaseFile('deleted-user');
  await createDatabaseFile('other-user');

  await deviceDatabaseFiles.deleteDatabase('deleted-user');

  expect(await deviceDatabaseFiles.hasDatabase('deleted-user')).toBe(false);
  expect(await deviceDatabaseFiles.hasDatabase('other-user')).toBe(true);
});
