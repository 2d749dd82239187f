import { useIsFocused } from '@react-navigation/native';
import { Button, DarkScope, IconButton, Screen } from '@repless/ui';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '@/hooks/profile/useProfile';
import type { RootScreenProps } from '@/types/navigation';
import { PaywallHero } from './components/PaywallHero';
import { ProBenefits } from './components/ProBenefits';
import { ProOffer } from './components/ProOffer';
import { ProWelcome } from './components/ProWelcome';

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { isPro } = useProfile();
  const isFocused = useIsFocused();
  const closePaywall = (): void => navigation.goBack();
  return (
    <DarkScope>
      {isFocused && <StatusBar style="light" />}
      <Screen
        header={
          <View className="-mb-3 items-end">
            <IconButton icon={X} label={t('common.close')} onPress={closePaywall} />
          </View>
        }
        footer={isPro && <Button label={t('common.continue')} onPress={closePaywall} />}
      >
        {isPro ? (
          <ProWelcome />
        ) : (
          <>
            <PaywallHero />
            <ProBenefits />
            <ProOffer />
          </>
        )}
      </Screen>
    </DarkScope>
  );
}
