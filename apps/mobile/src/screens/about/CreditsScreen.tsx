import { Button, Card, NavigationHeader, Screen, Sheet, Text } from '@repless/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useOperation } from '@/hooks/app/useOperation';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { VOICE_CREDITS, type VoiceCredit } from '@/services/voice/credits';
import type { RootScreenProps } from '@/types/navigation';
import fontLicense from './fontLicense.json';

type Credit = Omit<VoiceCredit, 'languages'>;

const FONT_CREDIT: Credit = {
  attribution: 'Onest © 2021 The Onest Project Authors.',
  licenseName: 'SIL Open Font License 1.1',
  url: 'https://openfontlicense.org',
  notice: fontLicense.notice,
};

export function CreditsScreen({ navigation }: RootScreenProps<'Credits'>) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<NavigationHeader title={t('about.credits')} onBack={() => navigation.goBack()} />}
    >
      {VOICE_CREDITS.map(({ languages, ...credit }) => (
        <CreditCard
          key={credit.url}
          title={languages.map(language => LANGUAGE_NAMES[language]).join(', ')}
          credit={credit}
        />
      ))}
      <CreditCard title={t('about.font')} credit={FONT_CREDIT} />
    </Screen>
  );
}

type CreditCardProps = { title: string; credit: Credit };

/** Shows the licence text where it must ship with the app, and links to it otherwise. */
function CreditCard({ title, credit: { attribution, licenseName, url, notice } }: CreditCardProps) {
  const { t } = useTranslation();
  const runOperation = useOperation();
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);

  function openLicense(): void {
    if (notice) setIsNoticeOpen(true);
    else runOperation(() => Linking.openURL(url));
  }

  return (
    <Card className="items-start gap-1 pb-1">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="caption" tone="muted">
        {attribution}
      </Text>
      <Button
        label={licenseName}
        accessibilityLabel={`${t('about.viewLicence')}: ${licenseName}`}
        variant="link"
        size="small"
        className="px-0"
        onPress={openLicense}
      />
      {isNoticeOpen && (
        <Sheet title={licenseName} onClose={() => setIsNoticeOpen(false)}>
          <Text variant="caption">{notice}</Text>
        </Sheet>
      )}
    </Card>
  );
}
