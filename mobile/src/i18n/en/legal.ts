export const legalCatalog = {};
