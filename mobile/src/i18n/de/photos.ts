import type { Catalog } from '../en';

export const photosCatalog: Catalog['photos'] = {};
