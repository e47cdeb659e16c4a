export const validationCatalog = {};
