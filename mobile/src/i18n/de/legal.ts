import type { Catalog } from '../en';

export const legalCatalog: Catalog['legal'] = {};
