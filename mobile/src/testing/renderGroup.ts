import { act } from '@testing-library/react-native';
import { createGroup } from '@etappe/dev/accounts/groups';
import { createFakeServices, type FakeServices } from '@etappe/dev/fakes/fakeServices';
import {
  createFakeAccount,
  createTestProfile,
  signInFakePhone,
  type FakeAccountOptions,
} from './fakeAccount';
import { launchApp } from './renderApp';

interface GroupOptions extends FakeAccountOptions {
  /** Anna's role. As an outsider she is not in Mira's group. */
  role?: 'owner' | 'member' | 'outsider';
  initialUrl?: string;
  services?: FakeServices;
}

/** Renders the app on Anna's phone. The returned accounts act through the API. */
export async function renderGroup({
  role = 'member',
  initialUrl = '/group',
  services = createFakeServices(),
  ...accountOptions
}: GroupOptions = {}) {
  const anna = await signInFakePhone(services, accountOptions);
  const mira = await createFakeAccount(services.server, {
    email: 'mira@example.org',
    createDiary: (userId) => ({ profile: createTestProfile(userId, { displayName: 'Mira' }) }),
  });
  const inviteCode = await (role === 'owner'
    ? createGroup(anna, [mira])
    : createGroup(mira, role === 'member' ? [anna] : []));
  return { anna, mira, inviteCode, ...(await launchApp({ initialUrl, services })) };
}

/** Runs a request of another phone, whose live update changes the rendered app. */
export async function runRemoteRequest(request: () => Promise<unknown>) {
  await act(async () => {
    await request();
  });
}
