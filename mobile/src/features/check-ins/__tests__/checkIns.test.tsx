import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { checkIns } from '@/db/schema';
import { listDates } from '@/domain/dates';
import { createCheckIn, createTherapy, parseBerlinTime } from '@/testing/diaryRows';
import { renderApp } from '@/testing/renderApp';
import { press, pressInDialog } from '@/testing/userActions';
import { createFakeClock } from '@etappe/dev/fakes/clock';
import { createFakeServices } from '@etappe/dev/fakes/fakeServices';

const CALENDAR_URL = '/diary?section=checkIns';

async function saveLevels(mood: number, energy: number) {
  await press(`Mood ${mood} of 5`, 'radio');
  await press(`Energy ${energy} of 5`, 'radio');
  await press('Save');
  await screen.findByText('Check-in saved');
}

test('saves a check-in without symptoms with four taps from Home', async () => {
  const { database } = await renderApp();

  await press('Add check-in');
  await press('Mood 4 of 5', 'radio');
  await press('Energy 3 of 5', 'radio');
  await press('Save');

  await screen.findByText('Checked in today');
  expect(await database.select().from(checkIns)).toMatchObject([{ mood: 4, energy: 3, symptoms: [] }]);
});

test('requires a mood and an energy level', async () => {
  await renderApp({ initialUrl: '/check-in' });

  await press('Save');

  expect(await screen.findAllByText('Please choose one.')).toHaveLength(2);
});

test('saves a symptom with its severity', async () => {
  const { database } = await renderApp({ initialUrl: '/check-in' });

  await press('Nausea', 'checkbox');
  await press('Severe', 'radio');
  await saveLevels(2, 1);

  expect(await database.select().from(checkIns)).toMatchObject([
    { mood: 2, energy: 1, symptoms: [{ code: 'nausea', severity: 'severe' }] },
  ]);
});

test('adds a past day from the calendar', async () => {
  const { database } = await renderApp({ initialUrl: CALENDAR_URL });

  await press('Previous month');
  await press(/^21 December 2026/, 'radio');
  await press(/Add check-in for this day/);
  await saveLevels(4, 3);

  expect(await database.select().from(checkIns)).toMatchObject([{ date: '2026-12-21' }]);
});

test('a tap on the selected day opens its form', async () => {
  await renderApp({ initialUrl: CALENDAR_URL });
  await press(/^7 January 2027/, 'radio');

  await press(/^7 January 2027/, 'radio');

  expect(await screen.findByRole('heading', { name: 'Check-in · Yesterday' })).toBeOnTheScreen();
});

test('deletes a past check-in', async () => {
  const { database } = await renderApp({
    initialUrl: '/check-in?date=2027-01-02',
    createDiary: (userId) => ({ checkIns: [createCheckIn(userId, '2027-01-02')] }),
  });

  await press('Delete');
  await pressInDialog('Delete');

  await screen.findByText('Deleted');
  expect(await database.$count(checkIns)).toBe(0);
});

test.each(['2027-01-09', 'not-a-date'])('opens no form for the date %s', async (date) => {
  await renderApp({ initialUrl: `/check-in?date=${date}` });

  expect(await screen.findByText('This page does not exist')).toBeOnTheScreen();
});

test('a check-in made after midnight keeps its date after travelling west', async () => {
  const services = createFakeServices(createFakeClock(parseBerlinTime('2027-01-10 00:20')));
  await renderApp({ initialUrl: CALENDAR_URL, services });
  await press('Add check-in');
  await saveLevels(4, 3);

  services.localization.updateDeviceLocale({ timeZone: 'America/New_York' });
  await act(() => services.appLifecycle.emitEvent('foreground'));

  expect(await screen.findByRole('radio', { name: /Mood 4 of 5/ })).toHaveAccessibleName(/^10 January 2027/);
});

test('the calendar announces a new month to screen readers', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderApp({ initialUrl: CALENDAR_URL });

  await press('Previous month');

  await screen.findByRole('heading', { name: 'December 2026' });
  expect(announce).toHaveBeenLastCalledWith('December 2026');
});

test('the calendar marks an injection day', async () => {
  await renderApp({ initialUrl: CALENDAR_URL, createDiary: () => createTherapy('2027-01-03 00:10') });

  expect(await screen.findByRole('radio', { name: /Injection day/ })).toHaveAccessibleName(/^3 January 2027/);
});

test('the symptom grid does not count a day without a check-in', async () => {
  await renderApp({
    initialUrl: CALENDAR_URL,
    createDiary: (userId) => ({
      ...createTherapy('2026-12-20', '2026-12-27', '2027-01-03'),
      checkIns: [
        createCheckIn(userId, '2026-12-21', { symptoms: [{ code: 'nausea', severity: 'mild' }] }),
        ...listDates({ startDate: '2026-12-27', endDate: '2027-01-02' }).map((date) =>
          createCheckIn(userId, date),
        ),
      ],
    }),
  });

  expect(await screen.findByLabelText('Nausea, day 1: 1 of 2 days with a check-in')).toBeOnTheScreen();
});

test('the symptom grid says when there are too few check-ins', async () => {
  await renderApp({ initialUrl: CALENDAR_URL });

  expect(await screen.findByText(/appears once you have 7 check-ins/)).toBeOnTheScreen();
});
