import { modelName } from 'expo-device';
import { Platform } from 'react-native';
import { deviceLock, type DeviceLock } from './deviceLock';
import { devicePasskeys, type Passkeys } from './passkeys';

export interface SecurityServices {
  deviceLock: DeviceLock;
  /** Identifies this phone in the list of auth sessions. The model, because the phone's name can be personal. */
  deviceName: string;
  passkeys: Passkeys;
}

export function createDeviceSecurityServices(): SecurityServices {
  return { deviceLock, deviceName: modelName ?? Platform.OS, passkeys: devicePasskeys };
}
