import AsyncStorage from '@react-native-async-storage/async-storage';
import { APPEARANCE_OPTIONS, LANGUAGE_OPTIONS, type Preferences } from '@/domain/preferences';

export interface PreferenceStore {
  loadPreferences: () => Promise<Preferences>;
  savePreferences: (preferences: Preferences) => Promise<void>;
}

export const devicePreferenceStore: PreferenceStore = {
  async loadPreferences() {
    const storedValues = new Map(await AsyncStorage.multiGet(['language', 'appearance']));
    return {
      language: LANGUAGE_OPTIONS.find((option) => option === storedValues.get('language')) ?? 'system',
      appearance: APPEARANCE_OPTIONS.find((option) => option === storedValues.get('appearance')) ?? 'system',
    };
  },
  savePreferences: (preferences) => AsyncStorage.multiSet(Object.entries(preferences)),
};
