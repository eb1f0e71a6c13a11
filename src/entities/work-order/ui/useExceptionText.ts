import {joinDetails} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import type {StopCounts} from '../model/stopCounts';

/** "1 partial · 2 refused", or an empty string. It appears beside every completed count. */
export function useExceptionText({partial, refused}: StopCounts): string {
  const {t} = useTranslation('workOrder');

  return joinDetails(
    partial > 0 && t('partialCount', {count: partial}),
    refused > 0 && t('refusedCount', {count: refused}),
  );
}
