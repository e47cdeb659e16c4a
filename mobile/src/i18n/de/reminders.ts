import type { Catalog } from '../en';

export const remindersCatalog: Catalog['reminders'] = {};
