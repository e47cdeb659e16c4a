export const checkInsCatalog = {};
