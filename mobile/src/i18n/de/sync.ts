import type { Catalog } from '../en';

export const syncCatalog: Catalog['sync'] = {};
