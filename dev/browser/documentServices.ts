import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '@/services/documents/documents';
import type { DocumentServices } from '@/services/documents/documentServices';
import { createFakeDocuments, type FakeFile } from '../fakes/documentServices';

const PRINT_FRAME_ID = 'print-frame';

/** A page cannot write a PDF, so this opens the print dialog, which offers "Save as PDF". */
async function printHtml({ name, bytes }: FakeFile): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: PRINT_FRAME_ID, title: name, srcdoc: new TextDecoder().decode(bytes) });
  frame.style.cssText = 'position: fixed; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });

  // Chromium suggests the top page's title as the file name.
  const pageTitle = document.title;
  document.title = name;
  frame.contentWindow?.print();
  document.title = pageTitle;
}

function downloadFile({ name, bytes }: FakeFile): void {
  const href = URL.createObjectURL(new Blob([bytes]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

async function pickFiles(options: { multiple: boolean }): Promise<PickedFile[]> {
  const { output } = await getDocumentAsync({ ...options, base64: false });
  return Array.from(output ?? [], (file) => ({
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  }));
}

export function createBrowserDocumentServices(): DocumentServices {
  const documents = createFakeDocuments((file) =>
    file.name.endsWith('.pdf') ? printHtml(file) : downloadFile(file),
  );
  return { documents: { ...documents, pickFiles } };
}
