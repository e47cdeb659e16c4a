import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { createWeightEntry } from '@/testing/diaryRows';
import { renderApp } from '@/testing/renderApp';
import { fill, press, pressInDialog } from '@/testing/userActions';
import { createFakeServices } from '@etappe/dev/fakes/fakeServices';
import { renderWithWeights } from './renderWithWeights';

async function saveWeight(text: string) {
  await fill('Weight', text);
  await press('Save');
}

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
