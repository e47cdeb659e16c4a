export const accountCatalog = {};
