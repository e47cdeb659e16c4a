import type { Catalog } from '../en';

export const homeCatalog: Catalog['home'] = {};
