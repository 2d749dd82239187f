import { useNavigation } from '@react-navigation/native';
import { Button, Notice, Skeleton } from '@repless/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BillingNotice } from '@/components/pro/BillingNotice';
import { useBillingActions, usePlans } from '@/hooks/pro/useBilling';
import { PlanPicker } from './PlanPicker';

const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

/** The plans in their loading, unavailable or loaded state, above Restore and the legal links. */
export function ProOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plansQuery = usePlans();
  const billingActions = useBillingActions();
  const { restore, activeRequest, outcome } = billingActions;

  return (
    <>
      {plansQuery.data ? (
        <PlanPicker plans={plansQuery.data} billingActions={billingActions} />
      ) : (
        <>
          {plansQuery.isError ? (
            <View className="grow justify-between gap-3">
              <Notice icon={CloudOff} isError message={t('paywall.unavailable')} />
              <Button label={t('common.tryAgain')} onPress={() => void plansQuery.refetch()} />
            </View>
          ) : (
            <View
              accessible
              role="progressbar"
              aria-label={t('paywall.loading')}
              className="grow gap-2.5"
            >
              <Skeleton className="h-16 rounded-card!" />
              <Skeleton className="h-16 rounded-card!" />
            </View>
          )}
          {outcome && <BillingNotice outcome={outcome} />}
        </>
      )}
      <View className="-mt-2 flex-row flex-wrap justify-center gap-x-3">
        <Button
          label={t('paywall.restore')}
          variant="plain"
          size="small"
          isBusy={activeRequest === 'restore'}
          isDisabled={activeRequest === 'purchase'}
          onPress={restore}
        />
        {LEGAL_DOCUMENTS.map(document => (
          <Button
            key={document}
            label={t(`legal.${document}.title`)}
            variant="plain"
            size="small"
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
      </View>
    </>
  );
}
