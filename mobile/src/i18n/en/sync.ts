export const syncCatalog = {};
