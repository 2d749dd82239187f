import { Button, Text } from '@repless/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BillingNotice } from '@/components/pro/BillingNotice';
import type { BillingActions } from '@/hooks/pro/useBilling';
import type { Plan } from '@/services/billing/types';
import { getSavingPercent, sortPlans } from '../plans';
import { PlanOption } from './PlanOption';

type PlanPickerProps = { plans: readonly Plan[]; billingActions: BillingActions };

export function PlanPicker({ plans, billingActions }: PlanPickerProps) {
  const { t } = useTranslation();
  const { purchase, activeRequest, outcome } = billingActions;
  const sortedPlans = sortPlans(plans);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedPlan = plans.find(plan => plan.id === selectedId) ?? sortedPlans[0];
  return (
    <>
      <View role="radiogroup" aria-label={t('paywall.plansLabel')} className="grow gap-2.5">
        {sortedPlans.map(plan => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingPercent={getSavingPercent(plan, plans)}
            isSelected={plan === selectedPlan}
            isDisabled={activeRequest !== null}
            onSelect={() => setSelectedId(plan.id)}
          />
        ))}
      </View>
      {outcome && <BillingNotice outcome={outcome} />}
      <Button
        label={t('paywall.buy')}
        isBusy={activeRequest === 'purchase'}
        isDisabled={activeRequest === 'restore'}
        onPress={() => purchase(selectedPlan.id)}
      />
      <Text variant="caption" tone="muted" className="text-center">
        {t(`paywall.plans.${selectedPlan.period}.renewal`, { price: selectedPlan.displayPrice })}
        {'\n'}
        {t('paywall.freeTraining')}
      </Text>
    </>
  );
}
