import type { Catalog } from '../en';

export const commonCatalog: Catalog['common'] = {};
