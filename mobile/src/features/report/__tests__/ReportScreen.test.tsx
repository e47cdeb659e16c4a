import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '@/testing/renderApp';
import { setSwitch } from '@/testing/userActions';
import { generateDemoDiary } from '@etappe/dev/demo/demoDiary';
import type { FakeServices } from '@etappe/dev/fakes/fakeServices';
import { FAKE_JPEG_BYTES } from '@etappe/dev/fakes/photoServices';
import { fakeRandom } from '@etappe/dev/fakes/random';

const NOW = '2027-01-08T08:41:00.000Z';

async function openReportScreen() {
  const photos = ['2027-01-02T10:00:00.000Z', '2027-01-05T10:00:00.000Z'].map((takenAt) => ({
    id: fakeRandom.createId(),
    takenAt,
    caption: null,
    updatedAt: NOW,
    bytes: FAKE_JPEG_BYTES,
  }));
  const app = await renderApp({
    initialUrl: '/practice',
    createDiary: (userId) => ({ ...generateDemoDiary({ userId, now: NOW }), photos }),
  });
  await app.user.press(await screen.findByRole('button', { name: 'Create PDF report' }));
  await screen.findByText('3 questions with room for answers');
  return app;
}

async function waitForSharedHtml({ documents }: FakeServices) {
  await waitFor(() => expect(documents.sharedFiles).toHaveLength(1));
  return new TextDecoder().decode(documents.sharedFiles[0]?.bytes);
}

test('the default report starts at the last appointment and has no notes or photos', async () => {
  const { user, services } = await openReportScreen();

  await user.press(screen.getByRole('button', { name: 'Create PDF' }));

  const html = await waitForSharedHtml(services);
  expect(html).toContain('21/10/2026 to 08/01/2027');
  expect(html).not.toMatch(/Long walk|<image/);
});

test('works offline and names the file with the date', async () => {
  const { user, services } = await openReportScreen();
  services.network.setOnline(false);

  await user.press(screen.getByRole('button', { name: 'Create PDF' }));

  await waitForSharedHtml(services);
  expect(services.documents.sharedFiles[0]?.name).toBe('Therapy-diary-2027-01-08.pdf');
});

test("a custom range through today includes this morning's weight", async () => {
  const { user, services } = await openReportScreen();

  await user.press(screen.getByRole('radio', { name: 'Custom' }));
  services.setPickerResult('2027-01-08');
  await user.press(screen.getByRole('button', { name: /^From/ }));
  await user.press(screen.getByRole('button', { name: 'Create PDF' }));

  expect(await waitForSharedHtml(services)).toMatch(/Weight entries.*>1 entry<.*92\.4/);
});

test('remembers the chosen sections', async () => {
  const { user, services } = await openReportScreen();

  await setSwitch('Check-ins', false);
  await user.press(screen.getByRole('button', { name: 'Back' }));
  await user.press(await screen.findByRole('button', { name: 'Create PDF report' }));
  await user.press(await screen.findByRole('button', { name: 'Create PDF' }));

  expect(await waitForSharedHtml(services)).not.toContain('Symptoms');
});

test('needs at least one section', async () => {
  await openReportScreen();

  for (const name of ['Weight', 'Injections', 'Check-ins', 'Open questions']) await setSwitch(name, false);

  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
});

test('includes only the picked photos', async () => {
  const { user, services } = await openReportScreen();

  await setSwitch('Photos', true);
  await user.press(await screen.findByRole('checkbox', { name: 'Photo from 02/01/2027' }));
  await user.press(screen.getByRole('button', { name: 'Create PDF' }));

  expect((await waitForSharedHtml(services)).match(/<image/g)).toHaveLength(1);
});

test('names a cloud photo that is not on the phone before generating', async () => {
  const { user, services } = await openReportScreen();
  services.network.setOnline(false);

  await setSwitch('Photos', true);
  await user.press(await screen.findByRole('checkbox', { name: 'Photo from 02/01/2027' }));
  await user.press(screen.getByRole('button', { name: 'Create PDF' }));

  expect(
    await screen.findByText('Not on this phone and not available right now: 02/01/2027'),
  ).toBeOnTheScreen();
  expect(services.documents.listTemporaryFiles()).toEqual([]);
});

test('shows a failed print', async () => {
  const { user, services } = await openReportScreen();
  services.documents.printPdf = () => Promise.reject(new Error('timeout'));

  await user.press(screen.getByRole('button', { name: 'Create PDF' }));

  expect(await screen.findByText(/The report could not be created/)).toBeOnTheScreen();
});
