export const LANGUAGE_OPTIONS = ['system', 'de', 'en'] as const;
export const APPEARANCE_OPTIONS = ['system', 'light', 'dark'] as const;

/** Stored unencrypted and shared by all accounts on the phone, so nothing personal belongs here. */
export interface Preferences {
  language: (typeof LANGUAGE_OPTIONS)[number];
  appearance: (typeof APPEARANCE_OPTIONS)[number];
}

export const DEFAULT_PREFERENCES: Preferences = { language: 'system', appearance: 'system' };
