import { useToast } from '@repless/ui';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppContext } from '@/application/context';
import { useAppContext } from './useAppContext';

export type Operation = (context: AppContext) => void | Promise<void>;

/** Returns a function that runs an operation of `application/` and tells the user if it fails. */
export function useOperation(): (operation: Operation) => void {
  const context = useAppContext();
  const showToast = useToast();
  const { t } = useTranslation();

  return useCallback(
    operation => {
      async function runOperation(): Promise<void> {
        try {
          await operation(context);
        } catch (error) {
          console.warn('Operation failed', error);
          showToast(t('errors.operationFailed'));
        }
      }
      void runOperation();
    },
    [context, showToast, t],
  );
}
