import { screen } from '@testing-library/react-native';
import { createMedication, createTherapy } from '@/testing/diaryRows';
import { renderApp } from '@/testing/renderApp';
import { fill, press, setSwitch } from '@/testing/userActions';

test('adds a medication with its interval', async () => {
  await renderApp({ initialUrl: '/medications' });

  await press('Add medication');
  await fill('Name of the medication', 'Tirzepatide');
  await press('Increase: Interval');
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Tirzepatide, Every 8 days' })).toBeOnTheScreen();
});

test('archives a medication', async () => {
  await renderApp({ initialUrl: '/medications', createDiary: () => createTherapy() });

  await press(/^Semaglutide/);
  await setSwitch('Archived', true);
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Restore Semaglutide' })).toBeOnTheScreen();
});

test('restores an archived medication', async () => {
  await renderApp({
    initialUrl: '/medications',
    createDiary: () => ({ medications: [createMedication({ archived: true })] }),
  });

  await press('Restore Semaglutide');

  expect(await screen.findByText('Current')).toBeOnTheScreen();
});
