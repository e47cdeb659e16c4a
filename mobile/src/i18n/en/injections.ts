export const injectionsCatalog = {};
