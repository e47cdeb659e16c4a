import { act, screen, waitFor } from '@testing-library/react-native';
import { createInjection, createMedication, parseBerlinTime } from '@/testing/diaryRows';
import { renderApp } from '@/testing/renderApp';
import { press, pressInDialog, setSwitch } from '@/testing/userActions';
import { pushDiary } from '@etappe/dev/accounts/createAccount';
import { createFakeClock } from '@etappe/dev/fakes/clock';
import { createFakeServices, type FakeServices } from '@etappe/dev/fakes/fakeServices';

const medication = createMedication();
const injection = createInjection(medication, '2027-01-03');
const INITIAL_SCHEDULE = ['2027-01-10 09:00', '2027-01-11 09:00'];

function createDiary() {
  return { medications: [medication], injectionLogs: [injection] };
}

async function expectSchedule({ notifications }: FakeServices, berlinTimes: string[]) {
  await waitFor(() =>
    expect(notifications.state.schedule.map(({ triggerAt }) => triggerAt)).toEqual(
      berlinTimes.map(parseBerlinTime),
    ),
  );
}

async function renderWithSchedule(initialUrl: string, services = createFakeServices()) {
  const result = await renderApp({ initialUrl, services, createDiary });
  await expectSchedule(services, INITIAL_SCHEDULE);
  return result;
}

async function enterForeground(services: FakeServices) {
  await act(() => services.appLifecycle.emitEvent('foreground'));
}

describe('the schedule follows', () => {
  test('an injection logged before the reminder on the due day', async () => {
    const { services } = await renderWithSchedule(
      '/injections/new',
      createFakeServices(createFakeClock(parseBerlinTime('2027-01-10 07:00'))),
    );

    await press('Save');

    await expectSchedule(services, ['2027-01-17 09:00', '2027-01-18 09:00']);
  });

  test('an edited injection', async () => {
    const { services } = await renderWithSchedule(`/injections/${injection.id}`);
    services.setPickerResult('2027-01-05');

    await press(/^Date:/);
    await press('Save');

    await expectSchedule(services, ['2027-01-12 09:00', '2027-01-13 09:00']);
  });

  test('a deleted injection', async () => {
    const { services } = await renderWithSchedule(`/injections/${injection.id}`);

    await press('Delete');
    await pressInDialog('Delete');

    await expectSchedule(services, []);
  });

  test('an archived medication', async () => {
    const { services } = await renderWithSchedule(`/medications/${medication.id}`);

    await setSwitch('Archived', true);
    await press('Save');

    await expectSchedule(services, []);
  });

  test('a new reminder time', async () => {
    const { services } = await renderWithSchedule('/settings');
    services.setPickerResult('18:00');

    await press(/^Reminder time:/);

    await expectSchedule(services, ['2027-01-10 18:00', '2027-01-11 09:00']);
  });

  test('switching reminders off', async () => {
    const { services } = await renderWithSchedule('/settings');

    await setSwitch('Remind me', false);

    await expectSchedule(services, []);
  });

  test('an injection pulled from another phone', async () => {
    const { services, apis } = await renderWithSchedule('/');
    await act(async () => {
      services.network.setOnline(false);
      await pushDiary(apis, { injectionLogs: [createInjection(medication, '2027-01-07')] });
    });

    await act(() => services.network.setOnline(true));

    await expectSchedule(services, ['2027-01-14 09:00', '2027-01-15 09:00']);
  });

  test('a new time zone', async () => {
    const { services } = await renderWithSchedule('/');

    services.localization.updateDeviceLocale({ timeZone: 'America/New_York' });
    await enterForeground(services);

    await expectSchedule(services, ['2027-01-10 15:00', '2027-01-11 15:00']);
  });
});

test('rebuilds a schedule that the system has dropped', async () => {
  const { services } = await renderWithSchedule('/');

  services.notifications.state.schedule = [];
  await enterForeground(services);

  await expectSchedule(services, INITIAL_SCHEDULE);
});

test('a notification names no medication, dose or therapy', async () => {
  const { services } = await renderWithSchedule('/');

  const texts = services.notifications.state.schedule.map(({ title, body }) => `${title} ${body}`);

  expect(texts.join()).not.toMatch(/semaglutide|mg|inject|therapy/i);
});

test('a tap that launches the app opens the filled-in form of that medication', async () => {
  const otherMedication = createMedication({ name: 'Tirzepatide', defaultDose: '5 mg' });
  const services = createFakeServices();
  services.notifications.emitTap(otherMedication.id);

  await renderApp({ services, createDiary: () => ({ medications: [medication, otherMedication] }) });

  expect(await screen.findByLabelText('Dose')).toHaveDisplayValue('5 mg');
});

test('Settings says when the next reminder comes', async () => {
  await renderWithSchedule('/settings');

  expect(await screen.findByText(/^Next reminder: Sunday,? 10 January, 09:00$/)).toBeOnTheScreen();
});

test('Home says when scheduling has failed', async () => {
  const services = createFakeServices();
  services.notifications.replaceSchedule = () =>
    Promise.reject(new Error('the system refused the notification'));

  await renderApp({ services, createDiary });

  expect(await screen.findByText(/could not be scheduled/)).toBeOnTheScreen();
});

describe('with the permission denied', () => {
  function renderWithoutPermission() {
    const services = { ...createFakeServices(), openSystemSettings: jest.fn() };
    services.notifications.state.permission = 'denied';
    return renderApp({ services, createDiary });
  }

  test("Home's banner opens the system settings", async () => {
    const { services } = await renderWithoutPermission();

    await press('Open system settings');

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  test('the banner disappears once the permission is granted', async () => {
    const { services } = await renderWithoutPermission();
    await screen.findByText(/Notifications are off/);

    services.notifications.state.permission = 'granted';
    await enterForeground(services);

    await waitFor(() => expect(screen.queryByText(/Notifications are off/)).toBeNull());
  });
});
