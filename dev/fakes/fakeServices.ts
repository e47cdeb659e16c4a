import { createFakeApiServices, type FakeApiServices } from './apiServices';
import { createFakeClock } from './clock';
import { createFakeDocumentServices, type FakeDocumentServices } from './documentServices';
import { createFakePhotoServices, type FakePhotoServices } from './photoServices';
import { createFakePlatformServices, type FakePlatformServices } from './platformServices';
import { createFakeSecurityServices, type FakeSecurityServices } from './securityServices';
import { createFakeServer } from './server/fakeServer';
import { createFakeStorageServices, type FakeStorageServices } from './storageServices';

export type FakeServices = FakeApiServices &
  FakeDocumentServices &
  FakePhotoServices &
  FakePlatformServices &
  FakeSecurityServices &
  FakeStorageServices;

/** Returns the services of one in-memory phone. Phones that get the same `server` sync with each other. */
export function createFakeServices(
  clock = createFakeClock(),
  server = createFakeServer(clock),
): FakeServices {
  const storageServices = createFakeStorageServices();
  return {
    ...createFakeApiServices(server, storageServices.network.isOnline),
    ...createFakeDocumentServices(),
    ...createFakePhotoServices(),
    ...createFakePlatformServices(clock),
    ...createFakeSecurityServices(),
    ...storageServices,
  };
}
