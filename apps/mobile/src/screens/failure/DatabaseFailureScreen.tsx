import { Button, EmptyState, Screen } from '@repless/ui';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useTranslation } from 'react-i18next';

type DatabaseFailureScreenProps = { isRetrying: boolean; onRetry: () => void };

export function DatabaseFailureScreen({ isRetrying, onRetry }: DatabaseFailureScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('common.tryAgain')} isBusy={isRetrying} onPress={onRetry} />}>
      <EmptyState
        icon={DatabaseZap}
        title={t('errors.databaseTitle')}
        message={t('errors.databaseMessage')}
      />
    </Screen>
  );
}
