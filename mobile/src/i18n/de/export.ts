import type { Catalog } from '../en';

export const exportCatalog: Catalog['export'] = {};
