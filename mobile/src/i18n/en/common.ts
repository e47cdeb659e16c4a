export const commonCatalog = {};
