export const appLockCatalog = {};
