import {create} from 'zustand';
import type {SettingsStorage} from '@/shared/platform';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_PREFERENCES = ['system', 'en', 'es'] as const;

export interface Preferences {
  appearance: (typeof APPEARANCES)[number];
  language: (typeof LANGUAGE_PREFERENCES)[number];
  lastOrganizationCode: string;
}

export const usePreferences = create<Preferences>(() => ({
  appearance: 'system',
  language: 'system',
  lastOrganizationCode: '',
}));

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}

const STORAGE_KEY = 'preferences';

/** Restores the stored preferences and stores every later change. A storage error never blocks the app. */
export async function loadPreferences(storage: SettingsStorage): Promise<void> {
  try {
    const storedJson = await storage.readSetting(STORAGE_KEY);
    updatePreferences(JSON.parse(storedJson ?? '{}') as Partial<Preferences>);
  } catch (error) {
    console.warn('Failed to read preferences; using the defaults', error);
  }

  usePreferences.subscribe(preferences => {
    storage
      .writeSetting(STORAGE_KEY, JSON.stringify(preferences))
      .catch(error => console.warn('Failed to write preferences', error));
  });
}
