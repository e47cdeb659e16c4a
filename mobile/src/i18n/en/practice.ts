export const practiceCatalog = {};
