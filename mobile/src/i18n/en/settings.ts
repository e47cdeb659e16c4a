export const settingsCatalog = {};
