import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { ConfirmDialog } from '@repless/ui';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

type DiscardGuardProps = {
  hasChanges: boolean;
  /** Leaves the screen without asking, once the form has been saved or deleted. */
  isComplete: boolean;
};

/** Asks before a back button, gesture or key leaves a form with unsaved changes. */
export function DiscardGuard({ hasChanges, isComplete }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isComplete, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isComplete) navigation.goBack();
  }, [isComplete, navigation]);

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
