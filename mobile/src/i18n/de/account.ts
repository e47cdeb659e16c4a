import type { Catalog } from '../en';

export const accountCatalog: Catalog['account'] = {};
