import { deviceDocuments, type Documents } from './documents';

export interface DocumentServices {
  documents: Documents;
}

export function createDeviceDocumentServices(): DocumentServices {
  return { documents: deviceDocuments };
}
