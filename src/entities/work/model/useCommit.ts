import {useCallback} from 'react';
import {useTranslation} from '@/shared/i18n';
import {useToast} from '@/shared/ui';
import type {Action, ActionResult} from './action';
import {useWorkStore} from './WorkContext';

/** The returned function resolves the action's result, or null after telling the driver that nothing was saved. */
export function useCommit() {
  const workStore = useWorkStore();
  const showToast = useToast();
  const {t} = useTranslation();

  return useCallback(
    async <Result extends ActionResult>(
      action: Action<Result>,
      onStored?: (result: Result) => void,
    ): Promise<Result | null> => {
      try {
        return await workStore.commit(action, onStored);
      } catch (error) {
        console.warn('An action was not committed', error);
        showToast(t('saveFailed'), 'danger');
        return null;
      }
    },
    [workStore, showToast, t],
  );
}
