import type { Catalog } from '../en';

export const injectionsCatalog: Catalog['injections'] = {};
