import type { Catalog } from '../en';

export const reportCatalog: Catalog['report'] = {};
