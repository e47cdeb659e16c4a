import type { DocumentServices } from '@/services/documents/documentServices';

export type FakeDocumentServices = DocumentServices;

export function createFakeDocumentServices(): FakeDocumentServices {
  return {};
}
