import { act, renderHook, waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import type { PropsWithChildren } from 'react';
import { pendingChanges, profiles, questions, weightEntries } from '@/db/schema';
import { useAccount } from '@/providers/account';
import { AccountProvider, SignedInProvider } from '@/providers/AccountProvider';
import { ServicesContext } from '@/providers/services';
import { createWeightEntry } from '@/testing/diaryRows';
import type { FakeAccountOptions } from '@/testing/fakeAccount';
import { createTestProfile, signInFakePhone } from '@/testing/fakeAccount';
import { pushDiary } from '@etappe/dev/accounts/createAccount';
import { createFakeServices } from '@etappe/dev/fakes/fakeServices';
import { useCompleteOnboarding } from '../completeOnboarding';
import { useLocalQuery, useSaveRecord } from '../localQueries';

const entry = createWeightEntry('2027-01-07', 92.4);

jest.useFakeTimers();

async function renderSignedInHook<Result>(useHook: () => Result, accountOptions?: FakeAccountOptions) {
  const services = createFakeServices();
  const account = await signInFakePhone(services, accountOptions);
  const { result } = await renderHook(() => ({ ...useHook(), syncEngine: useAccount().syncEngine }), {
    wrapper: ({ children }: PropsWithChildren) => (
      <ServicesContext value={services}>
        <AccountProvider>
          <SignedInProvider>{children}</SignedInProvider>
        </AccountProvider>
      </ServicesContext>
    ),
  });
  await waitFor(() => expect(result.current).not.toBeNull());
  return { ...account, services, result };
}

test('a write and its sync refetch only the queries of its entity, once', async () => {
  const readWeights = jest.fn().mockResolvedValue(null);
  const readQuestions = jest.fn().mockResolvedValue(null);
  const { result } = await renderSignedInHook(function useQueries() {
    useLocalQuery({ entities: ['weight_entry'], key: ['weights'], read: readWeights });
    useLocalQuery({ entities: ['question'], key: ['questions'], read: readQuestions });
    return useSaveRecord('weight_entry');
  });

  await act(() => result.current.mutateAsync(entry).then(result.current.syncEngine.waitUntilIdle));

  expect(readWeights).toHaveBeenCalledTimes(2);
  expect(readQuestions).toHaveBeenCalledTimes(1);
});

test('a pull refreshes a mounted query', async () => {
  const { apis, result } = await renderSignedInHook(function useWeightCount() {
    const { data } = useLocalQuery({
      entities: ['weight_entry'],
      key: ['count'],
      read: (database) => database.$count(weightEntries),
    });
    return { count: data };
  });

  await pushDiary(apis, { weightEntries: [entry] });
  await act(result.current.syncEngine.requestSync);

  await waitFor(() => expect(result.current.count).toBe(1));
});

test('a write on a full disk fails as a whole and keeps the earlier entries', async () => {
  const { database, result } = await renderSignedInHook(
    function useSaveQuestion() {
      return useSaveRecord('question');
    },
    { createDiary: () => ({ weightEntries: [entry] }) },
  );
  await database.run(sql`pragma max_page_count = 1`);
  const question = {
    text: '語'.repeat(500),
    answer: '語'.repeat(1000),
    status: 'open',
    createdAt: entry.measuredAt,
  } as const;

  await act(() =>
    expect(result.current.mutateAsync(question)).rejects.toMatchObject({
      cause: { message: 'database or disk is full' },
    }),
  );

  expect([
    await database.$count(questions),
    await database.$count(pendingChanges),
    await database.$count(weightEntries),
  ]).toEqual([0, 0, 1]);
});

test('an offline onboarding does not replace the profile that another phone has created', async () => {
  const { apis, database, result, services, userId } = await renderSignedInHook(useCompleteOnboarding, {
    isOnboarded: false,
  });
  services.network.setOnline(false);
  await apis.accountApi.recordConsent({ version: '2027-01' });
  await pushDiary(apis, { profile: createTestProfile(userId, { displayName: 'First' }) });
  const profile = createTestProfile(userId, { displayName: 'Second' });
  await act(() => result.current.mutateAsync({ consentVersion: '2027-01', profile, medication: null }));

  await act(() => services.network.setOnline(true));
  await act(result.current.syncEngine.waitUntilIdle);

  expect(await database.select().from(profiles)).toMatchObject([{ displayName: 'First' }]);
});
