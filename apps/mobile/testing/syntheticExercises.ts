import { PATTERNS } from '@/domain/exercise';

/** Returns an unsided standing exercise for both levels, changed by `overrides`. */
export function createExercise(id, overrides = {}) {
  return {
    id,
    pattern: 'squat',
    level: 'both',
    sided: false,
    minSec: 10,
    posture: 'standing',
    tags: [],
    ...overrides,
  };
}

const VARIANTS = [
  { tags: ['warmup'] },
  { tags: ['cooldown'] },
  { tags: ['cooldown'], posture: 'floor' },
  { tags: ['warmup'], sided: true },
  { tags: ['jumping', 'kneeLoad'] },
  { tags: ['kneeLoad'], level: 'beginner' },
  { tags: ['wristLoad'], posture: 'floor' },
  { tags: ['wristLoad'], posture: 'floor', sided: true },
  { tags: ['wristLoad'], posture: 'floor', level: 'advanced' },
  { minSec: 20 },
  { minSec: 30, sided: true, posture: 'floor' },
  { posture: 'floor' },
];

/** Every variant in every pattern, so that all generator rules can hold together. */
export const SYNTHETIC_EXERCISES = PATTERNS.flatMap(pattern =>
  VARIANTS.map((variant, index) => createExercise(`${pattern}_${index}`, { pattern, ...variant })),
);
