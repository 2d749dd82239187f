import { useNavigation } from '@react-navigation/native';
import { ListGroup, ListRow, SectionHeader } from '@repless/ui';
import Crown from 'lucide-react-native/icons/crown';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { BillingNotice } from '@/components/pro/BillingNotice';
import { useOperation } from '@/hooks/app/useOperation';
import { useBillingActions } from '@/hooks/pro/useBilling';
import { useProfile } from '@/hooks/profile/useProfile';

const MANAGE_SUBSCRIPTION_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

export function SubscriptionSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runOperation = useOperation();
  const { isPro } = useProfile();
  const { restore, activeRequest, outcome } = useBillingActions();
  const isOutcomeStale = outcome === (isPro ? 'nothingToRestore' : 'restored');
  return (
    <>
      <SectionHeader title={t('subscription.title')} />
      <ListGroup>
        <ListRow
          icon={Crown}
          label={t('subscription.productName')}
          value={isPro ? t('subscription.active') : t('subscription.free')}
          onPress={isPro ? undefined : () => navigation.navigate('Paywall')}
        />
        {isPro && (
          <ListRow
            icon={ExternalLink}
            label={t('subscription.manage')}
            onPress={() => runOperation(() => Linking.openURL(MANAGE_SUBSCRIPTION_URL))}
          />
        )}
        <ListRow
          icon={RefreshCw}
          label={activeRequest ? t('subscription.restoring') : t('subscription.restore')}
          hasChevron={false}
          onPress={activeRequest ? undefined : restore}
        />
      </ListGroup>
      {outcome && !isOutcomeStale && <BillingNotice outcome={outcome} />}
    </>
  );
}
