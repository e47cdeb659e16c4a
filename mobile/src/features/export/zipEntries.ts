import type JSZip from 'jszip';

export function addTextEntry(zip: JSZip, path: string, text: string): void {
  // JSZip's own UTF-8 encoder runs in JavaScript.
  zip.file(path, new TextEncoder().encode(text));
}

export function addJsonEntry(zip: JSZip, path: string, value: unknown): void {
  addTextEntry(zip, path, JSON.stringify(value, null, 2));
}
