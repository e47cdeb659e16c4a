import { Passkey } from 'react-native-passkey';
import { devicePasskeys } from '../passkeys';

test.each([
  ['UserCancelled', 'cancelled'],
  ['NoCredentials', 'noCredential'],
  ['BadConfiguration', 'failed'],
])('reports the native error %s as %s', async (error, reason) => {
  // The library rejects with a plain object.
  jest.spyOn(Passkey, 'get').mockRejectedValue({ error, message: '' });

  await expect(devicePasskeys.getAssertion({})).rejects.toMatchObject({ name: 'PasskeyError', reason });
});
