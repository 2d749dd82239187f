import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState, ListGroup, Skeleton } from '@repless/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorMessage } from '@/hooks/account/useErrorMessage';

const SKELETON_NAME_WIDTHS = ['w-28', 'w-20', 'w-24', 'w-28', 'w-16', 'w-24', 'w-20', 'w-28'];

export function LoadingList() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('leaderboard.loading')}>
      <ListGroup>
        {SKELETON_NAME_WIDTHS.map((nameWidth, index) => (
          <View key={index} className="h-14 flex-row items-center gap-3 px-4">
            <Skeleton className="h-4 w-6" />
            <Skeleton className="size-7" />
            <Skeleton className={`h-4 shrink ${nameWidth}`} />
            <View className="flex-1" />
            <Skeleton className="h-4 w-10" />
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

export function EmptyList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Trophy}
      title={t('leaderboard.emptyTitle')}
      message={t('leaderboard.emptyMessage')}
    >
      <Button
        label={t('progress.emptyAction')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Train' })}
      />
    </EmptyState>
  );
}

type FailedListProps = { error: Error; onRetry: () => void };

export function FailedList({ error, onRetry }: FailedListProps) {
  const { t } = useTranslation();
  const message = useErrorMessage(error);
  return (
    <EmptyState icon={CloudOff} title={t('leaderboard.errorTitle')} message={message}>
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}
