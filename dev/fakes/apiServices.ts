import type { ApiServices } from '@/api/apiServices';
import type { FakeServer } from './server/fakeServer';

export type FakeApiServices = ApiServices & { server: FakeServer };

export function createFakeApiServices(server: FakeServer): FakeApiServices {
  return { apiUrl: '', server };
}
