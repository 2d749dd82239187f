import { View } from 'react-native';
import { ExercisePoster } from '../figure/ExercisePoster';

const TILE_PADDING = 4;

type ExerciseThumbnailProps = { exerciseId: string; size?: number };

export function ExerciseThumbnail({ exerciseId, size = 58 }: ExerciseThumbnailProps) {
  return (
    <View className="rounded-[16px] bg-background" style={{ padding: TILE_PADDING }}>
      <ExercisePoster exerciseId={exerciseId} size={size - 2 * TILE_PADDING} />
    </View>
  );
}
