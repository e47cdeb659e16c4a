export const LANGUAGES = ['de', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language among the phone's preferred ones, else English. */
export function selectLanguage(preferredLanguageCodes: string[]): Language {
  return preferredLanguageCodes.find((code) => code === 'de' || code === 'en') ?? 'en';
}
