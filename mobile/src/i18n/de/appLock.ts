import type { Catalog } from '../en';

export const appLockCatalog: Catalog['appLock'] = {};
