import type { Catalog } from '../en';

export const importCatalog: Catalog['import'] = {};
