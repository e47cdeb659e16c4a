import type { Catalog } from '../en';

export const practiceCatalog: Catalog['practice'] = {};
