import type { Catalog } from '../en';

export const validationCatalog: Catalog['validation'] = {};
