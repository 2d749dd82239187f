export const PATTERNS = [
  'squat',
  'push',
  'balance',
  'stretch',
  'brace',
  'reach',
  'crawl',
  'hold',
] as const;
export type Pattern = (typeof PATTERNS)[number];

export const LEVELS = ['beginner', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

export type ExerciseTag =
  'warmup' | 'cooldown' | 'jumping' | 'wristLoad' | 'kneeLoad' | 'upperBack' | 'hinge' | 'cardio';

export type Exercise = {
  /** Permanent snake_case identifier: stored workouts, text and clips refer to it. */
  id: string;
  pattern: Pattern;
  level: Level | 'both';
  /** A sided exercise runs once on the left and once on the right. */
  sided: boolean;
  /** Shortest work phase in which the exercise is useful. */
  minSec: number;
  posture: 'standing' | 'floor';
  tags: readonly ExerciseTag[];
};

export function matchesLevel(exercise: Exercise, level: Level): boolean {
  return exercise.level === 'both' || exercise.level === level;
}
