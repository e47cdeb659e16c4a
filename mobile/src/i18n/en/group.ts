export const groupCatalog = {};
