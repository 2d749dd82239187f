import { useNavigation } from '@react-navigation/native';
import { ListGroup, ListRow, Screen, ScreenTitle, SectionHeader } from '@repless/ui';
import Info from 'lucide-react-native/icons/info';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/hooks/profile/useProfile';
import { AccountSection } from './components/AccountSection';
import { BackupRows } from './components/BackupRows';
import { EraseRow } from './components/EraseRow';
import { LevelRow } from './components/LevelRow';
import { PreferencesRow } from './components/PreferencesRow';
import { ReminderRow } from './components/ReminderRow';
import { SubscriptionSection } from './components/SubscriptionSection';
import { TimingRow } from './components/TimingRow';
import { VoiceSection } from './components/VoiceSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firstName } = useProfile();
  return (
    <Screen hasTabBar>
      <ScreenTitle title={t('settings.title')} />

      <SectionHeader title={t('settings.you')} />
      <ListGroup>
        <ListRow
          icon={User}
          label={t('name.title')}
          value={firstName ?? t('name.none')}
          onPress={() => navigation.navigate('EditName')}
        />
        <LevelRow />
        <PreferencesRow />
        <TimingRow />
      </ListGroup>

      <VoiceSection />

      <SectionHeader title={t('reminder.section')} />
      <ListGroup>
        <ReminderRow />
      </ListGroup>

      <SubscriptionSection />
      <AccountSection />

      <SectionHeader title={t('settings.data')} />
      <BackupRows />
      <ListGroup>
        <EraseRow />
      </ListGroup>

      <SectionHeader title="Repless" />
      <ListGroup>
        <ListRow
          icon={Info}
          label={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
    </Screen>
  );
}
