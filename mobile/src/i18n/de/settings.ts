import type { Catalog } from '../en';

export const settingsCatalog: Catalog['settings'] = {};
