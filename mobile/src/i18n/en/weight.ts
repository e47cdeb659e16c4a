export const weightCatalog = {};
