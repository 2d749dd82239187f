import { useNavigation } from '@react-navigation/native';
import { Button, HeroCard, ListGroup, ListRow, Screen, ScreenTitle, Text } from '@repless/ui';
import Flame from 'lucide-react-native/icons/flame';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RankBadge } from './RankBadge';

export function SignInInvitation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen hasTabBar>
      <ScreenTitle title={t('tabs.leaderboard')} />
      <HeroCard className="gap-2">
        <View className="mb-1 flex-row items-end justify-center gap-2">
          <RankBadge rank={2} size={52} isHighlighted />
          <View className="pb-2">
            <RankBadge rank={1} size={80} isHighlighted />
          </View>
          <RankBadge rank={3} size={52} isHighlighted />
        </View>
        <Text role="heading" variant="title" className="text-center">
          {t('leaderboard.signedOutTitle')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('leaderboard.signedOutMessage')}
        </Text>
        <Button
          label={t('account.signIn')}
          className="mt-3"
          onPress={() => navigation.navigate('SignIn')}
        />
      </HeroCard>
      <ListGroup>
        <ListRow
          icon={Timer}
          label={t('leaderboard.periods.weekly')}
          description={t('leaderboard.weeklyExplanation')}
        />
        <ListRow
          icon={Flame}
          label={t('leaderboard.periods.alltime')}
          description={t('leaderboard.alltimeExplanation')}
        />
        <ListRow
          icon={ShieldCheck}
          label={t('leaderboard.privacyTitle')}
          description={t('leaderboard.privacyExplanation')}
        />
      </ListGroup>
    </Screen>
  );
}
