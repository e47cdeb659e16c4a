import { fireEvent, screen } from '@testing-library/react-native';
import { createTherapy, createWeightEntry } from '@/testing/diaryRows';
import { renderApp } from '@/testing/renderApp';
import { press, pressInDialog } from '@/testing/userActions';
import { renderWithWeights } from './renderWithWeights';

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
