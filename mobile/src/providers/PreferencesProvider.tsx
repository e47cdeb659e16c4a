import { createContext, startTransition, useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeContext, themes } from '@/design/theme';
import { useRequiredContext } from '@/design/useRequiredContext';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import { useServices } from './services';

interface PreferencesValue {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

const PreferencesContext = createContext<PreferencesValue | null>(null);

/** Provides the stored language and appearance, and the theme that follows from them. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { preferenceStore, systemUi } = useServices();
  const [preferences, setPreferences] = useState<Preferences | null>(null);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = preferences?.appearance ?? 'system';
  const theme = themes[appearance === 'system' ? systemColorScheme : appearance];

  useEffect(() => {
    // Unreadable preferences must not keep the diary closed.
    void preferenceStore
      .loadPreferences()
      .catch(() => DEFAULT_PREFERENCES)
      // This mounts the router. As a transition, it yields to the calls that open the account.
      .then((storedPreferences) => startTransition(() => setPreferences(storedPreferences)));
  }, [preferenceStore]);

  useEffect(
    () => systemUi.applyAppearance(appearance, theme.colors.background),
    [systemUi, appearance, theme],
  );

  if (!preferences) return null;

  const updatePreferences = (changes: Partial<Preferences>): Promise<void> => {
    const nextPreferences = { ...preferences, ...changes };
    setPreferences(nextPreferences);
    return preferenceStore.savePreferences(nextPreferences);
  };

  return (
    <PreferencesContext value={{ preferences, updatePreferences }}>
      <ThemeContext value={theme}>{children}</ThemeContext>
    </PreferencesContext>
  );
}

export function usePreferences(): PreferencesValue {
  return useRequiredContext(PreferencesContext, 'PreferencesContext');
}
