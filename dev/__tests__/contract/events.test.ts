import type { EventApi, ServerEvent } from '@/api/eventApi';
import { createBackendAccount, createTestBackend } from '@/testing/testBackend';
import { createGroup, postMessage } from '../../accounts/groups';

const backend = createTestBackend();

/** Connects, runs `request` and returns the first event after `ready`. */
async function receiveEvent(eventApi: EventApi, request: () => Promise<unknown>) {
  const controller = new AbortController();
  const events: ServerEvent[] = [];
  const requests: Promise<unknown>[] = [];
  await eventApi.receiveEvents((event) => {
    events.push(event);
    if (event === 'ready') requests.push(request());
    else controller.abort();
  }, controller.signal);
  await Promise.all(requests);
  return events[1];
}

test('a post sends group_changed to the members', async () => {
  const owner = await createBackendAccount(backend);
  const member = await createBackendAccount(backend);
  await createGroup(owner, [member]);

  expect(await receiveEvent(member.apis.eventApi, () => postMessage(owner, 'Hallo'))).toBe('group_changed');
});

test('an invalid token ends the event connection as unauthorized', async () => {
  const { eventApi } = backend.createAuthorizedApis((request) => request('invalid'));

  expect(await eventApi.receiveEvents(jest.fn(), new AbortController().signal)).toBe('unauthorized');
});
