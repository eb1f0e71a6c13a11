import {useMemo} from 'react';
import {getLanguage, useTranslation} from '@/shared/i18n';
import {usePlatform} from '@/shared/platform/PlatformContext';
import {createFormatter, type Formatter} from './createFormatter';

export function useFormatter(): Formatter {
  const {device} = usePlatform();
  // Subscribes the caller to language changes.
  useTranslation();
  const language = getLanguage();

  return useMemo(() => createFormatter(language, device), [language, device]);
}
