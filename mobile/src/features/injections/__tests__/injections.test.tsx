import { screen } from '@testing-library/react-native';
import { injectionLogs, medications } from '@/db/schema';
import { createInjection, createMedication, createTherapy } from '@/testing/diaryRows';
import { renderApp } from '@/testing/renderApp';
import { fill, press, pressInDialog } from '@/testing/userActions';
import { createFakeServices } from '@etappe/dev/fakes/fakeServices';

function renderTherapy(initialUrl: string, ...injectionTimes: string[]) {
  return renderApp({ initialUrl, createDiary: () => createTherapy(...injectionTimes) });
}

describe('the form', () => {
  test('logs the usual injection at the suggested site with two taps from Home', async () => {
    const { database } = await renderTherapy('/', '2027-01-01');

    await press('Log injection');
    await press('Save');

    await screen.findByText('Logged today');
    expect(await database.select().from(injectionLogs).orderBy(injectionLogs.injectedAt)).toMatchObject([
      { site: 'abdomen_left' },
      { site: 'abdomen_right', dose: '0,25 mg' },
    ]);
  });

  test('makes a different dose the default on request', async () => {
    await renderTherapy('/injections/new');

    await fill('Dose', '0,5 mg');
    await press(/as my usual dose/, 'checkbox');
    await press('Save');

    expect(await screen.findByText('Semaglutide · 0,5 mg')).toBeOnTheScreen();
  });

  test('keeps the default dose otherwise', async () => {
    const { database } = await renderTherapy('/injections/new');

    await fill('Dose', '0,5 mg');
    await press('Save');

    await screen.findByText('Injection saved');
    expect(await database.select().from(medications)).toMatchObject([{ defaultDose: '0,25 mg' }]);
  });

  test('rejects a dose of 31 characters', async () => {
    await renderTherapy('/injections/new');

    await fill('Dose', '1'.repeat(31));
    await press('Save');

    expect(await screen.findByText('Use at most 30 characters.')).toBeOnTheScreen();
  });

  test('tells a screen reader when each site was last used', async () => {
    await renderTherapy('/injections/new', '2027-01-03');

    expect(
      await screen.findByRole('radio', { name: 'Left abdomen, Last used 5 days ago' }),
    ).not.toBeChecked();
    expect(screen.getByRole('radio', { name: 'Right abdomen, Not used yet' })).toBeChecked();
  });

  test('confirms a save with a haptic', async () => {
    const haptics = { playSelection: jest.fn(), playSuccess: jest.fn() };
    await renderApp({
      initialUrl: '/injections/new',
      services: { ...createFakeServices(), haptics },
      createDiary: () => createTherapy(),
    });

    await press('Save');

    await screen.findByText('Logged today');
    expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test('asks about a second injection on the same day', async () => {
    await renderTherapy('/injections/new', '2027-01-08 00:20');

    await press('Save');

    expect(
      await screen.findByText('You already logged Semaglutide at 00:20 on the same day.'),
    ).toBeOnTheScreen();
  });

  test('fills in the dose of the selected medication', async () => {
    await renderApp({
      initialUrl: '/injections/new',
      createDiary: () => ({
        medications: [createMedication(), createMedication({ name: 'Tirzepatide', defaultDose: '5 mg' })],
      }),
    });

    await press('Tirzepatide', 'radio');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('5 mg');
  });

  test('does not invent a site for an imported injection', async () => {
    const medication = createMedication({ archived: true });
    const injection = createInjection(medication, '2027-01-01', { site: null });
    const { database } = await renderApp({
      initialUrl: `/injections/${injection.id}`,
      createDiary: () => ({ medications: [medication], injectionLogs: [injection] }),
    });

    await press('Save');

    await screen.findByText('Injection saved');
    expect(await database.select().from(injectionLogs)).toMatchObject([{ site: null }]);
  });

  test('deletes an injection', async () => {
    await renderTherapy('/diary?section=injections', '2027-01-03');

    await press(/3 January/);
    await press('Delete');
    await pressInDialog('Delete');

    expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
  });

  test('leads to Medications when none is current', async () => {
    await renderApp({ initialUrl: '/injections/new' });

    await press('Manage medications');

    expect(await screen.findByRole('button', { name: 'Add medication' })).toBeOnTheScreen();
  });
});

describe("Home's card", () => {
  test.each([
    [[], 'Log your first or most recent one'],
    [['2027-01-03'], 'Sunday, in 2 days'],
    [['2027-01-01 23:30'], 'Due today'],
    [['2026-12-20'], 'Was due 12 days ago'],
    [['2027-01-08'], 'Logged today'],
  ])('after the injections %j says %j', async (injectionTimes, expected) => {
    await renderTherapy('/', ...injectionTimes);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('leads to the list once the injection is logged', async () => {
    await renderTherapy('/', '2027-01-08');

    await press(/Logged today/);

    expect(await screen.findByText('Your doses')).toBeOnTheScreen();
  });

  test('lists several medications by their own due dates', async () => {
    const weekly = createMedication();
    const daily = createMedication({ name: 'Teduglutide', intervalDays: 1 });

    await renderApp({
      createDiary: () => ({
        medications: [weekly, daily],
        injectionLogs: [createInjection(weekly, '2027-01-03'), createInjection(daily, '2027-01-07')],
      }),
    });

    const [firstCard, secondCard] = await screen.findAllByRole('button', { name: /^Next injection/ });
    expect(firstCard).toHaveAccessibleName(/Due today, Teduglutide/);
    expect(secondCard).toHaveAccessibleName(/in 2 days, Semaglutide/);
  });
});

test('the timeline counts the injections of a dose period', async () => {
  await renderTherapy('/diary?section=injections', '2026-12-27', '2027-01-03');

  expect(await screen.findByText('since 27 Dec · 2 injections')).toBeOnTheScreen();
});

test("the diary's card opens the injection that was logged today", async () => {
  await renderTherapy('/diary?section=injections', '2027-01-01', '2027-01-08 07:30');

  await press(/Logged today/);

  await screen.findByText('Edit injection');
  expect(screen.getByRole('button', { name: 'Time: 07:30' })).toBeOnTheScreen();
});

test('the diary names the last site and suggests another', async () => {
  await renderTherapy('/diary?section=injections', '2027-01-03');

  expect((await screen.findByText('Last used 5 days ago')).parent).toHaveTextContent(/^Left abdomen/);
  expect(screen.getByText(/^Suggestion/).parent).toHaveTextContent(/^Right abdomen/);
});
