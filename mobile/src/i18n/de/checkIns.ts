import type { Catalog } from '../en';

export const checkInsCatalog: Catalog['checkIns'] = {};
