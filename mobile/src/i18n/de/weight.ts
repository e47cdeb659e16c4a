import type { Catalog } from '../en';

export const weightCatalog: Catalog['weight'] = {};
