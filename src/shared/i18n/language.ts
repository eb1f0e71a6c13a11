import type {Preferences} from '@/shared/preferences';

export type Language = Exclude<Preferences['language'], 'system'>;

/** Resolves `system` to the first supported language in `deviceLanguageTags`, or English. */
export function resolveLanguage(
  preference: Preferences['language'],
  deviceLanguageTags: string[],
): Language {
  if (preference !== 'system') {
    return preference;
  }
  const languageCodes = deviceLanguageTags.map(tag => tag.split('-')[0]);
  return languageCodes.find(code => code === 'en' || code === 'es') ?? 'en';
}
