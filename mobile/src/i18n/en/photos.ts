export const photosCatalog = {};
