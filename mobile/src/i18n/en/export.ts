export const exportCatalog = {};
