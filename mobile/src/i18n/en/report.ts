export const reportCatalog = {};
