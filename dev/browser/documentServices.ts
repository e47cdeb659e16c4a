import type { DocumentServices } from '@/services/documents/documentServices';

export function createBrowserDocumentServices(): DocumentServices {
  return {};
}
