import { parseArgs } from 'node:util';
import { LEVELS, type Level } from '@/domain/exercise';
import { PREFERENCES, type Preference } from '@/domain/preferences';
import type { GeneratedKind, GeneratedPlanOptions } from '@/domain/workout/plan';
import { REST_SEC_LIMITS, WORK_SEC_LIMITS } from '@/domain/workout/timing';
import { WORKOUT_KINDS } from '@/domain/workout/types';
import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '@/i18n/languages';

export type SimulationOptions = {
  kind: GeneratedKind;
  minutes: number;
  seed: number;
  workoutCount: number;
  profileLevel: Level;
  language: Language;
  firstName: string | null;
  timingOverride: GeneratedPlanOptions['timingOverride'];
  preferences: Preference[];
  audioPath: string | null;
};

type Limits = { min: number; max: number };

const GENERATED_KINDS = WORKOUT_KINDS.filter(kind => kind !== 'custom');
const MINUTES_LIMITS: Limits = { min: 1, max: 24 * 60 };
const SEED_LIMITS: Limits = { min: 0, max: 2 ** 32 - 1 };
const WORKOUT_COUNT_LIMITS: Limits = { min: 1, max: 100_000 };

const ARGUMENTS = {
  kind: { type: 'string', default: 'beginner' },
  minutes: { type: 'string', default: '10' },
  seed: { type: 'string', default: '1' },
  'workout-count': { type: 'string', default: '1' },
  level: { type: 'string', default: 'beginner' },
  language: { type: 'string', default: DEFAULT_LANGUAGE },
  name: { type: 'string', default: '' },
  'work-sec': { type: 'string' },
  'rest-sec': { type: 'string' },
  preferences: { type: 'string', default: '' },
  audio: { type: 'string' },
} as const;

/** Throws an error that names the option and its allowed values. */
export function parseOptions(args: string[]): SimulationOptions {
  const { values } = parseArgs({ args, options: ARGUMENTS });
  const workoutCount = parseInteger('workout-count', values['workout-count'], WORKOUT_COUNT_LIMITS);
  if (values.audio !== undefined && workoutCount > 1) {
    throw new Error(`--audio requires --workout-count 1, got ${workoutCount}`);
  }
  return {
    kind: parseChoice('kind', values.kind, GENERATED_KINDS),
    minutes: parseInteger('minutes', values.minutes, MINUTES_LIMITS),
    seed: parseInteger('seed', values.seed, SEED_LIMITS),
    workoutCount,
    profileLevel: parseChoice('level', values.level, LEVELS),
    language: parseChoice('language', values.language, LANGUAGES),
    firstName: values.name.trim() || null,
    timingOverride: {
      workSec: parseOverride('work-sec', values['work-sec'], WORK_SEC_LIMITS),
      restSec: parseOverride('rest-sec', values['rest-sec'], REST_SEC_LIMITS),
    },
    preferences: values.preferences
      .split(',')
      .filter(text => text.trim() !== '')
      .map(text => parseChoice('preferences', text, PREFERENCES)),
    audioPath: values.audio ?? null,
  };
}

function parseChoice<T extends string>(option: string, text: string, choices: readonly T[]): T {
  const choice = choices.find(candidate => candidate.toLowerCase() === text.trim().toLowerCase());
  if (choice !== undefined) return choice;
  throw new Error(`--${option} must be one of ${choices.join(', ')}, got "${text}"`);
}

function parseInteger(option: string, text: string, { min, max }: Limits): number {
  const value = Number(text);
  if (/^\d+$/.test(text.trim()) && value >= min && value <= max) return value;
  throw new Error(`--${option} must be an integer from ${min} to ${max}, got "${text}"`);
}

function parseOverride(option: string, text: string | undefined, limits: Limits): number | null {
  return text === undefined ? null : parseInteger(option, text, limits);
}
