import { printToFileAsync } from 'expo-print';
import { deviceDocuments } from '../documents';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

test('prints on A4 without margins', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('print failed'));

  await expect(deviceDocuments.printPdf('report.pdf', '<p>')).rejects.toThrow('print failed');

  const margins = { top: 0, right: 0, bottom: 0, left: 0 };
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842, margins }),
  );
});

test('rejects when printing never finishes', async () => {
  jest.useFakeTimers();
  jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => undefined));

  const printing = deviceDocuments.printPdf('report.pdf', '<p>');
  jest.runAllTimers();

  await expect(printing).rejects.toThrow('printToFileAsync exceeded');
});
