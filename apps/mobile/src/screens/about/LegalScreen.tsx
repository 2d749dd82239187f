import { Card, NavigationHeader, Screen, Text } from '@repless/ui';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '@/types/navigation';

const SECTION_KEYS = {
  privacy: [
    'privacy.sections.device',
    'privacy.sections.leaderboard',
    'privacy.sections.purchases',
    'privacy.sections.deletion',
  ],
  terms: [
    'terms.sections.use',
    'terms.sections.subscription',
    'terms.sections.lapse',
    'terms.sections.leaderboard',
  ],
} as const;

export function LegalScreen({ navigation, route }: RootScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const { document } = route.params;
  return (
    <Screen
      header={
        <NavigationHeader title={t(`legal.${document}.title`)} onBack={() => navigation.goBack()} />
      }
    >
      {SECTION_KEYS[document].map(sectionKey => (
        <Card key={sectionKey} className="gap-1">
          <Text role="heading" variant="heading">
            {t(`legal.${sectionKey}.title`)}
          </Text>
          <Text tone="muted">{t(`legal.${sectionKey}.body`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
