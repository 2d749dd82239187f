import { Icon, IconButton } from '@repless/ui';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { setFavourite } from '@/application/pro/favourites';
import { useExerciseTexts } from '@/hooks/exercises/useExerciseTexts';
import { useFavouriteIds } from '@/hooks/exercises/useFavouriteIds';
import { useProOperation } from '@/hooks/pro/useProOperation';
import { useProfile } from '@/hooks/profile/useProfile';

const STAR_COLORS = { add: undefined, remove: 'accent', locked: 'outline' } as const;

type FavouriteButtonProps = { exerciseId: string; variant: 'surface' | 'plain' };

export function FavouriteButton({ exerciseId, variant }: FavouriteButtonProps) {
  const { t } = useTranslation();
  const runProOperation = useProOperation();
  const { isPro } = useProfile();
  const { name } = useExerciseTexts()[exerciseId];
  const isFavourite = useFavouriteIds().has(exerciseId);
  const favouriteState = isPro ? 'remove' : 'locked';
  const state = isFavourite ? favouriteState : 'add';

  // A locked favourite stays a favourite, so that renewing through its star does not remove it.
  const handlePress = (): void =>
    runProOperation(context => setFavourite(context, exerciseId, state !== 'remove'));

  return (
    <View>
      <IconButton
        icon={Star}
        label={t(`favourites.${state}`, { name })}
        variant={variant}
        color={STAR_COLORS[state]}
        isFilled={isFavourite}
        onPress={handlePress}
      />
      {state === 'locked' && (
        <View className="pointer-events-none absolute right-1 bottom-1 rounded-full bg-surface p-0.5">
          <Icon icon={Lock} size={12} />
        </View>
      )}
    </View>
  );
}
