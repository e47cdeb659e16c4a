import { deviceDatabaseFiles, type DatabaseFiles } from './databaseFiles';
import { deviceNetwork, type Network } from './network';
import { deviceRandom, type Random } from './random';
import { deviceSecureStore, type SecureStore } from './secureStore';

export interface StorageServices {
  databaseFiles: DatabaseFiles;
  network: Network;
  random: Random;
  secureStore: SecureStore;
}

export function createDeviceStorageServices(): StorageServices {
  return {
    databaseFiles: deviceDatabaseFiles,
    network: deviceNetwork,
    random: deviceRandom,
    secureStore: deviceSecureStore,
  };
}
