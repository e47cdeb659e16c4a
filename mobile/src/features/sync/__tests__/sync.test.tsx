import { act, screen } from '@testing-library/react-native';
import { ApiError } from '@/api/apiError';
import type { SyncApi } from '@/api/syncApi';
import { weightEntries } from '@/db/schema';
import { saveRecord } from '@/db/writeRecords';
import { MINUTE_MS } from '@/domain/dates';
import { createWeightEntry } from '@/testing/diaryRows';
import { signInFakePhone } from '@/testing/fakeAccount';
import { launchApp, renderApp } from '@/testing/renderApp';
import { press, pressInDialog } from '@/testing/userActions';
import { createFakeServices, type FakeServices } from '@etappe/dev/fakes/fakeServices';

async function launchWithUnsentEntry(berlinTime: string, initialUrl: string, { isOnline = true } = {}) {
  const services = createFakeServices();
  const { database } = await signInFakePhone(services);
  await saveRecord(database, 'weight_entry', createWeightEntry(berlinTime, 92.4), services.clock.now());
  services.network.setOnline(isOnline);
  return { database, ...(await launchApp({ initialUrl, services })) };
}

/** Makes every pull fail with `error` while the returned `isFailing` is true. */
function failPulls(services: FakeServices, error: Error) {
  const state = { isFailing: true };
  const { createAuthorizedApis } = services;
  services.createAuthorizedApis = (authorize) => {
    const apis = createAuthorizedApis(authorize);
    const pullRecords: SyncApi['pullRecords'] = (cursor) =>
      state.isFailing ? Promise.reject(error) : apis.syncApi.pullRecords(cursor);
    return { ...apis, syncApi: { ...apis.syncApi, pullRecords } };
  };
  return state;
}

test('Home changes from "saved on this phone" to "synced" when the connection returns', async () => {
  const { services } = await launchWithUnsentEntry('2027-01-07', '/', { isOnline: false });
  await screen.findByText('Saved on this phone');

  await act(() => services.network.setOnline(true));

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

test('the sync page counts the unsent changes', async () => {
  await launchWithUnsentEntry('2027-01-07', '/sync', { isOnline: false });

  expect((await screen.findByText('Unsent changes')).parent).toHaveTextContent('Unsent changes1');
});

test('Sync now updates the time of the last sync', async () => {
  const { services } = await renderApp({ initialUrl: '/sync' });
  await screen.findByText('Today, 09:41');
  services.clock.advanceTime(5 * MINUTE_MS);

  await press('Sync now');

  expect(await screen.findByText('Today, 09:46')).toBeOnTheScreen();
});

test('Edit opens the form of a rejected row', async () => {
  await launchWithUnsentEntry('2027-03-01', '/');

  await press('Show details');
  await press('Edit');

  expect(await screen.findByDisplayValue('92.4')).toBeOnTheScreen();
});

test('explains an entry that a full account rejected', async () => {
  const { services } = await launchWithUnsentEntry('2027-01-07', '/sync', { isOnline: false });
  await screen.findByText('Saved on this phone');
  services.server.maxDiaryRowCount = 1;

  await act(() => services.network.setOnline(true));

  expect(await screen.findByText(/^Your account has reached its limit/)).toBeOnTheScreen();
});

test('Discard removes a rejected row', async () => {
  const { database } = await launchWithUnsentEntry('2027-03-01', '/sync');

  await press('Discard');
  await pressInDialog('Discard');

  await screen.findByText('Synced');
  expect(await database.$count(weightEntries)).toBe(0);
});

test.each([
  [new ApiError('invalid_response'), /There is no connection to the server/],
  [new ApiError('internal_error'), /The server has a problem/],
  [new ApiError('upgrade_required'), /Update the app to sync again/],
  [new Error('database or disk is full'), /Please free up some storage/],
])('the sync page explains %s', async (error, expectedMessage) => {
  const services = createFakeServices();
  await signInFakePhone(services);
  failPulls(services, error);

  await launchApp({ initialUrl: '/sync', services });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a new phone whose first pull fails offers Retry', async () => {
  const services = createFakeServices();
  const pullState = failPulls(services, new ApiError('upgrade_required'));
  await renderApp({ services });
  await screen.findByText('Your diary is not here yet');

  pullState.isFailing = false;
  await press('Retry');

  expect(await screen.findByText('Hello, Anna')).toBeOnTheScreen();
});
