export const importCatalog = {};
