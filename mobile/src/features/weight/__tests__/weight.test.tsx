import { act, fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { weightEntries } from '@/db/schema';
import type { Profile, WeightEntry } from '@/domain/entities';
import { createTherapy, createWeightEntry } from '@/testing/diaryRows';
import { createTestProfile } from '@/testing/fakeAccount';
import { renderApp } from '@/testing/renderApp';
import { fill, press, pressInDialog } from '@/testing/userActions';
import { createFakeServices } from '@etappe/dev/fakes/fakeServices';

async function renderWithWeights(
  initialUrl: string,
  entries: WeightEntry[] = [],
  profile: Partial<Profile> = {},
) {
  const result = await renderApp({
    initialUrl,
    createDiary: (userId) => ({ weightEntries: entries, profile: createTestProfile(userId, profile) }),
  });
  return { ...result, listWeights: () => result.database.select().from(weightEntries) };
}

async function saveWeight(text: string) {
  await fill('Weight', text);
  await press('Save');
}

describe('the form', () => {
  test.each(['15', '400.1', '', 'abc'])('rejects the weight %j', async (text) => {
    await renderWithWeights('/weight/new');

    await saveWeight(text);

    expect(await screen.findByText('Enter a weight between 20 and 400 kg.')).toBeOnTheScreen();
  });

  test('reads a decimal comma in English', async () => {
    const { listWeights } = await renderWithWeights('/weight/new');

    await saveWeight('87,4');

    await screen.findByText('Weight saved');
    expect(await listWeights()).toMatchObject([{ weightKg: 87.4 }]);
  });

  test('reads a decimal point in German', async () => {
    const services = createFakeServices();
    services.localization.updateDeviceLocale({ languageCodes: ['de'], decimalSeparator: ',' });
    await renderApp({ initialUrl: '/weight/new', services });

    await fill('Gewicht', '87.4');
    await press('Speichern');

    expect(await screen.findByText('87,4 kg')).toBeOnTheScreen();
  });

  test('shows 150.0 lb unchanged after saving', async () => {
    await renderWithWeights('/weight/new', [], { weightUnit: 'lb' });

    await saveWeight('150.0');

    expect(await screen.findByText('150.0 lb')).toBeOnTheScreen();
  });

  test('refuses a time more than five minutes ahead', async () => {
    const { services } = await renderWithWeights('/weight/new');
    services.setPickerResult('09:47');

    await press(/^Time:/);
    await saveWeight('90');

    expect(await screen.findByText('That time is in the future.')).toBeOnTheScreen();
  });

  test('saves a difference of more than 5 kg after a typing check', async () => {
    const { listWeights } = await renderWithWeights('/weight/new', [createWeightEntry('2027-01-05', 92.4)]);

    await saveWeight('87.3');
    await pressInDialog('Yes, save');

    await screen.findByText('Weight saved');
    expect(await listWeights()).toHaveLength(2);
  });

  test('saves a difference of exactly 5 kg without asking', async () => {
    await renderWithWeights('/weight/new', [createWeightEntry('2027-01-05', 92.4)]);

    await saveWeight('87.4');

    expect(await screen.findByText('Weight saved')).toBeOnTheScreen();
  });

  test('saves once on a double tap', async () => {
    const { listWeights } = await renderWithWeights('/weight/new', [], { startWeightKg: 90 });
    const saveButton = await screen.findByRole('button', { name: 'Save' });

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);

    await screen.findByText('Weight saved');
    expect(await listWeights()).toHaveLength(1);
  });

  test('keeps the typed weight when the write fails', async () => {
    const { database } = await renderWithWeights('/weight/new');
    await database.run(
      sql`create trigger fail before insert on weight_entries begin select raise(abort, 'disk full'); end`,
    );

    await saveWeight('90');

    await screen.findByText(/could not be saved/);
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('90');
  });

  test('asks before closing with unsaved changes', async () => {
    await renderWithWeights('/weight/new');

    await fill('Weight', '90');
    await press('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('refuses a note over the limit and keeps its text', async () => {
    await renderWithWeights('/weight/new');
    await press('Add a note');

    await fill('Note', '🙂'.repeat(501));
    await saveWeight('90');

    await screen.findByText('Use at most 500 characters.');
    expect(screen.getByText('501 of 500 characters')).toBeOnTheScreen();
  });

  test('keeps the second decimal when only the note is edited', async () => {
    const entry = createWeightEntry('2027-01-05', 87.41);
    const { listWeights } = await renderWithWeights(`/weight/${entry.id}`, [entry]);

    await press('Add a note');
    await fill('Note', 'After breakfast');
    await press('Save');

    await screen.findByText('Weight saved');
    expect(await listWeights()).toMatchObject([{ weightKg: 87.41, note: 'After breakfast' }]);
  });

  test('a screen reader moves the ruler by 0.1', async () => {
    await renderWithWeights('/weight/new', [createWeightEntry('2027-01-05', 92.4)]);

    await fireEvent(await screen.findByLabelText('Weight ruler'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('92.3');
  });

  test('says when the entry no longer exists', async () => {
    await renderWithWeights('/weight/unknown');

    expect(await screen.findByText('This entry no longer exists')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  async function deleteFirstRow() {
    await fireEvent(await screen.findByRole('button', { name: /5 January/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await pressInDialog('Delete');
  }

  test('deletes an entry after a confirmation', async () => {
    await renderWithWeights('/diary', [createWeightEntry('2027-01-05', 92.4)]);

    await deleteFirstRow();

    expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
  });

  test('Undo restores a deleted entry', async () => {
    await renderWithWeights('/diary', [createWeightEntry('2027-01-05', 92.4)]);
    await deleteFirstRow();
    await screen.findByText('No entries yet');

    await press('Undo');

    expect(await screen.findByRole('button', { name: /5 January/ })).toBeOnTheScreen();
  });
});

describe('the chart', () => {
  test('needs two entries in the selected period', async () => {
    await renderWithWeights('/diary', [
      createWeightEntry('2026-11-01', 95),
      createWeightEntry('2026-11-29', 94),
    ]);
    await screen.findByLabelText(/^Weight chart with 2 entries/);

    await press('4W', 'radio');

    expect(await screen.findByText('Not enough data for a chart')).toBeOnTheScreen();
  });

  test('labels a dose period as typed', async () => {
    const entries = [createWeightEntry('2027-01-01', 95), createWeightEntry('2027-01-08', 94)];

    await renderApp({
      initialUrl: '/diary',
      createDiary: () => ({ weightEntries: entries, ...createTherapy('2027-01-02') }),
    });

    expect(await screen.findByText('0,25 mg')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  const entries = [createWeightEntry('2026-12-29', 90), createWeightEntry('2027-01-08', 92.4)];

  test('counts the change from the earliest entry', async () => {
    await renderWithWeights('/', entries);

    expect(await screen.findByText('+2.4 kg')).toBeOnTheScreen();
  });

  test('counts the change from the start weight when there is one', async () => {
    await renderWithWeights('/', entries, { startWeightKg: 100 });

    expect(await screen.findByText('−7.6 kg')).toBeOnTheScreen();
  });

  test('moves on to the next day in the foreground', async () => {
    const { services } = await renderWithWeights('/', entries);
    await screen.findByText('Weight · today');

    services.clock.setTime('2027-01-08T23:10:00.000Z');
    await act(() => services.appLifecycle.emitEvent('foreground'));

    expect(await screen.findByText('Weight · yesterday')).toBeOnTheScreen();
  });
});
