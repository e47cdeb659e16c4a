export const homeCatalog = {};
