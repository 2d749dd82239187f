import { Card, ListGroup, ListRow, NavigationHeader, Screen, Text } from '@repless/ui';
import Constants from 'expo-constants';
import FileText from 'lucide-react-native/icons/file-text';
import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandMark } from '@/components/BrandMark';
import type { RootScreenProps } from '@/types/navigation';

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<NavigationHeader title={t('about.title')} onBack={() => navigation.goBack()} />}
    >
      <View className="items-center gap-1 py-4">
        <BrandMark size={88} />
        <Text variant="headline" className="mt-2">
          Repless
        </Text>
        <Text tone="muted" className="text-center">
          {t('about.tagline')}
        </Text>
        <Text variant="caption" tone="muted">
          {t('about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
      <Card className="gap-1">
        <Text role="heading" variant="heading">
          {t('about.healthTitle')}
        </Text>
        <Text tone="muted">{t('about.healthNotice')}</Text>
      </Card>
      <ListGroup>
        <ListRow
          icon={ShieldCheck}
          label={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          icon={FileText}
          label={t('legal.terms.title')}
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <ListRow
          icon={Mic}
          label={t('about.credits')}
          onPress={() => navigation.navigate('Credits')}
        />
      </ListGroup>
      <Text variant="caption" tone="muted" className="px-1">
        {t('about.textNotice')}
      </Text>
    </Screen>
  );
}
