import { HeroCard, Notice, Text } from '@repless/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EXERCISES } from '@/catalog';
import { LEVELS, matchesLevel, type Level } from '@/domain/exercise';
import { isPoolSufficient, selectPool } from '@/domain/preferences';
import { usePoolFilter } from '@/hooks/preferences/usePoolFilter';

type PoolMeterProps = { level: Level; poolSize: number };

function PoolMeter({ level, poolSize }: PoolMeterProps) {
  const { t } = useTranslation();
  const levelSize = EXERCISES.filter(exercise => matchesLevel(exercise, level)).length;
  const levelName = t(`levels.${level}`);
  return (
    <View
      accessible
      role="group"
      aria-label={`${levelName}: ${t('units.exercises', { count: poolSize })}`}
      className="min-w-[45%] grow gap-1.5"
    >
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="headline">{poolSize}</Text>
        <Text variant="caption" tone="muted">
          {levelName}
        </Text>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-background">
        <View
          className="h-full rounded-full bg-accent"
          style={{ width: `${(100 * poolSize) / levelSize}%` }}
        />
      </View>
    </View>
  );
}

type PoolSummaryProps = { blockedLevel?: Level };

/** Shows how many exercises remain at each level, and warns where they are too few. */
export function PoolSummary({ blockedLevel }: PoolSummaryProps) {
  const { t } = useTranslation();
  const filter = usePoolFilter();
  const pools = LEVELS.map(level => ({ level, pool: selectPool(EXERCISES, { ...filter, level }) }));
  const insufficientLevels = pools
    .filter(({ pool }) => !isPoolSufficient(pool))
    .map(({ level }) => level);
  const warnedLevels = insufficientLevels.filter(level => !blockedLevel || level === blockedLevel);

  return (
    <>
      {warnedLevels.map(level => (
        <Notice
          key={level}
          icon={CircleAlert}
          message={t(`preferences.tooFew.${level}`)}
          isError={level === blockedLevel}
        />
      ))}
      {blockedLevel && warnedLevels.length === 0 && (
        <Notice icon={CircleCheck} message={t('preferences.ready')} />
      )}
      <HeroCard aria-live="polite" className="gap-1 py-4">
        <Text variant="overline" tone="muted">
          {t('preferences.remaining')}
        </Text>
        <View className="flex-row flex-wrap gap-x-5 gap-y-2 pb-1">
          {pools.map(({ level, pool }) => (
            <PoolMeter key={level} level={level} poolSize={pool.length} />
          ))}
        </View>
      </HeroCard>
    </>
  );
}
