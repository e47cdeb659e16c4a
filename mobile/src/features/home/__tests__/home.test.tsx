import { act, screen } from '@testing-library/react-native';
import { createWeightEntry } from '@/testing/diaryRows';
import { fill, press } from '@/testing/userActions';
import { renderWithWeights } from '../../weight/__tests__/renderWithWeights';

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

test('a weight takes two taps and the value', async () => {
  await renderWithWeights('/', entries);

  await press('Log weight');
  await fill('Weight', '91.8');
  await press('Save');

  expect(await screen.findByText('+1.8 kg')).toBeOnTheScreen();
});
