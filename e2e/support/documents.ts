import { readFile } from 'node:fs/promises';
import type { FileChooser } from '@playwright/test';
import { extractText } from 'unpdf';
import type { Phone } from './phone';

/** Prints the document that the app handed to the browser's print dialog, and returns the PDF's bytes. */
export async function printSharedDocument({ page }: Phone) {
  const frame = page.locator('#print-frame');
  const html = await frame.getAttribute('srcdoc', { timeout: 120_000 });
  await frame.evaluate((element) => element.remove());
  const printPage = await page.context().newPage();
  await printPage.setContent(html ?? '');
  const bytes = await printPage.pdf({ preferCSSPageSize: true });
  await printPage.close();
  return bytes;
}

/** Returns the text of each page of the shared PDF, with single spaces for all white space. */
export async function readSharedPdf(phone: Phone) {
  const { text } = await extractText(new Uint8Array(await printSharedDocument(phone)));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

/** Goes from any tab to the share sheet, in English. */
export async function createReportPdf(phone: Phone, rangeLabel?: string) {
  await phone.openTab('Practice');
  await phone.press('Create PDF report');
  if (rangeLabel) await phone.page.getByRole('radio', { name: rangeLabel }).click();
  await phone.press('Create PDF');
  return readSharedPdf(phone);
}

export async function pickFiles(
  phone: Phone,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const chooserPromise = phone.page.waitForEvent('filechooser');
  await phone.page.getByRole('button', { name: buttonName }).click();
  await (await chooserPromise).setFiles(files);
}

export function createCsvFile(name: string, text: string) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
}

export async function downloadZip(phone: Phone, buttonName: string) {
  const downloadPromise = phone.page.waitForEvent('download');
  await phone.press(buttonName);
  const download = await downloadPromise;
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/zip',
    buffer: await readFile(await download.path()),
  };
}
