import { Button, ListGroup, ListRow, NavigationHeader, Screen, Text, TextField } from '@repless/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CountryFlag } from '@/components/account/CountryFlag';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { DISPLAY_NAME_LENGTH } from '@/domain/account/inputs';
import { useLocale } from '@/hooks/app/useLocale';
import { loadCountryNames } from '@/i18n/countries/countryNames';
import type { RootScreenProps } from '@/types/navigation';
import { CountryPicker } from './components/CountryPicker';
import { RequestErrorNotice } from './components/RequestErrorNotice';
import { useProfileForm } from './useProfileForm';

export function LeaderboardProfileScreen({ navigation }: RootScreenProps<'LeaderboardProfile'>) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const form = useProfileForm();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const countryName =
    form.countryCode === null
      ? t('leaderboardProfile.noCountry')
      : loadCountryNames(language)[form.countryCode];

  return (
    <>
      {isPickerOpen ? (
        <CountryPicker
          selectedCode={form.countryCode}
          onSelect={countryCode => {
            form.setCountryCode(countryCode);
            setIsPickerOpen(false);
          }}
          onBack={() => setIsPickerOpen(false)}
        />
      ) : (
        <Screen
          header={
            <NavigationHeader
              title={t('leaderboardProfile.title')}
              onBack={() => navigation.goBack()}
            />
          }
          footer={
            <>
              <RequestErrorNotice error={form.requestError} />
              <Button label={t('common.save')} isBusy={form.isSaving} onPress={form.save} />
            </>
          }
        >
          <Text tone="muted">{t('leaderboardProfile.message')}</Text>
          <TextField
            label={t('leaderboardProfile.displayName')}
            hint={t('leaderboardProfile.lengthHint', DISPLAY_NAME_LENGTH)}
            error={form.displayNameError}
            value={form.displayName}
            onChangeText={form.setDisplayName}
            onSubmitEditing={form.save}
            autoFocus={form.displayName === ''}
            autoComplete="nickname"
            autoCorrect={false}
            returnKeyType="done"
          />
          <ListGroup>
            <ListRow
              leading={<CountryFlag countryCode={form.countryCode} />}
              label={t('leaderboardProfile.country')}
              value={countryName}
              onPress={() => setIsPickerOpen(true)}
            />
          </ListGroup>
        </Screen>
      )}
      <DiscardGuard hasChanges={form.hasChanges} isComplete={form.isSaved} />
    </>
  );
}
