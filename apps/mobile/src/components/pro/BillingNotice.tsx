import { Notice } from '@repless/ui';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { BillingOutcome } from '@/hooks/pro/useBilling';

const OUTCOME_STYLES: Record<BillingOutcome, { icon: LucideIcon; isError?: boolean }> = {
  purchased: { icon: CircleCheck },
  restored: { icon: CircleCheck },
  pending: { icon: Clock },
  cancelled: { icon: Info },
  nothingToRestore: { icon: Info },
  purchaseFailed: { icon: CircleAlert, isError: true },
  restoreFailed: { icon: CircleAlert, isError: true },
};

type BillingNoticeProps = { outcome: BillingOutcome };

export function BillingNotice({ outcome }: BillingNoticeProps) {
  const { t } = useTranslation();
  const message = t(`billing.${outcome}`);
  // iOS has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return <Notice {...OUTCOME_STYLES[outcome]} message={message} />;
}
