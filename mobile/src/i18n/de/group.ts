import type { Catalog } from '../en';

export const groupCatalog: Catalog['group'] = {};
