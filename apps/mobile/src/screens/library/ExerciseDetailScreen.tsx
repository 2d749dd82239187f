import { useIsFocused } from '@react-navigation/native';
import { Card, HeroCard, IconButton, NavigationHeader, Screen, Tag, Text } from '@repless/ui';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { getExercise } from '@/catalog';
import { ExerciseAnimation } from '@/components/figure/ExerciseAnimation';
import { useExerciseTexts } from '@/hooks/exercises/useExerciseTexts';
import { useProfile } from '@/hooks/profile/useProfile';
import { useVoicePreview } from '@/hooks/voice/useVoicePreview';
import type { RootScreenProps } from '@/types/navigation';
import { ExclusionSwitch } from './components/ExclusionSwitch';
import { FavouriteButton } from './components/FavouriteButton';

const MAX_FIGURE_SIZE = 290;
const FIGURE_HEIGHT_RATIO = 0.36;

export function ExerciseDetailScreen({ navigation, route }: RootScreenProps<'ExerciseDetail'>) {
  const { t } = useTranslation();
  const { id, pattern, level, sided } = getExercise(route.params.exerciseId);
  const { name, description, cue } = useExerciseTexts()[id];
  const profile = useProfile();
  const { isPlaying, playPreview } = useVoicePreview();
  const isFocused = useIsFocused();
  const { height } = useWindowDimensions();

  return (
    <Screen
      header={
        <NavigationHeader
          onBack={() => navigation.goBack()}
          trailing={<FavouriteButton exerciseId={id} variant="surface" />}
        />
      }
    >
      <Card className="items-center rounded-hero p-1">
        <ExerciseAnimation
          exerciseId={id}
          size={Math.min(MAX_FIGURE_SIZE, Math.round(height * FIGURE_HEIGHT_RATIO))}
          isPlaying={isFocused}
        />
      </Card>
      <Text role="heading" variant="headline" className="mt-1">
        {name}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Tag label={t(`patterns.${pattern}`)} />
        <Tag label={t(`levels.${level}`)} />
        {sided && <Tag label={t('library.eachSide')} />}
      </View>
      <Text tone="muted">{description}</Text>
      <HeroCard className="flex-row items-center gap-3 py-4 pr-4">
        <View className="flex-1 gap-0.5">
          <Text variant="overline" tone="muted">
            {t('library.cue')}
          </Text>
          <Text variant="heading">{cue}</Text>
        </View>
        <IconButton
          icon={isPlaying ? AudioLines : Volume2}
          variant="accent"
          label={t('library.playCue')}
          onPress={() => playPreview(profile, `cue_${id}`)}
        />
      </HeroCard>
      <ExclusionSwitch exerciseId={id} />
    </Screen>
  );
}
