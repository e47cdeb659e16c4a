export const remindersCatalog = {};
