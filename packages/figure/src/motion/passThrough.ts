/** Chooses the easing of every animated field, so that motion flows through unheld keyframes. */
import { LIMB_NAMES, type LimbName, type Pose } from '../authoring/types';
import { getCyclic } from '../math/cyclic';
import { EASE_IN_OUT, fitEasings, type Easing } from './easing';
import { getFieldChange, type FieldEasings, type Fields } from './fields';
import { getStepLength } from './limbTransition';

type Part = LimbName | 'trunk';
export type PoseEasings = Record<Part, FieldEasings>;
type TimedPose = { pose: Pose; holdSeconds: number; exitSeconds: number; exitJumpHeight: number };
/** One field of one part, with an entry per transition in `changes` and `easings`. */
type Track = { part: Part; field: string; changes: number[]; easings: Easing[] };

const PARTS: Part[] = ['trunk', ...LIMB_NAMES];
/** The peak speed of easing in and out. A shared easing never moves a joint faster than that. */
const MAX_SHARED_SLOPE = 1.5;

function fitTracks(keyframes: TimedPose[], part: Part): Track[] {
  const records = keyframes.map(({ pose }): Fields => (part === 'trunk' ? pose : pose[part]));
  return [...new Set(records.flatMap(record => Object.keys(record)))].flatMap(field => {
    const changes = records.map((from, index) =>
      getFieldChange(from, getCyclic(records, index + 1), field),
    );
    if (changes.every(change => change === 0)) return [];
    const spans = keyframes.map(({ holdSeconds, exitSeconds }, index) => ({
      change: changes[index],
      seconds: exitSeconds,
      isPassThrough: holdSeconds === 0,
    }));
    return [{ part, field, changes, easings: fitEasings(spans) }];
  });
}

/** Whether every limb keeps its kind and every contact stays fixed. */
function hasConstantSupport({ pose, exitJumpHeight }: TimedPose, nextPose: Pose): boolean {
  const isUnchanged = (name: LimbName): boolean =>
    pose[name].kind === 'contact'
      ? getStepLength(pose[name], nextPose[name]) === 0
      : pose[name].kind === nextPose[name].kind;
  return exitJumpHeight === 0 && LIMB_NAMES.every(isUnchanged);
}

/** The mean easing of transition `index`, with each track weighted by the size of its change. */
function getSharedEasing(tracks: Track[], index: number): Easing {
  const totalChange = tracks.reduce((sum, { changes }) => sum + Math.abs(changes[index]), 0);
  if (totalChange === 0) return EASE_IN_OUT;
  const getMeanSlope = (end: keyof Easing): number => {
    const weightedSum = tracks.reduce(
      (sum, { changes, easings }) => sum + Math.abs(changes[index]) * easings[index][end],
      0,
    );
    return Math.min(MAX_SHARED_SLOPE, weightedSum / totalChange);
  };
  return { startSlope: getMeanSlope('startSlope'), endSlope: getMeanSlope('endSlope') };
}

function createPoseEasings(fallback: Easing): PoseEasings {
  return {
    trunk: { byField: {}, fallback },
    leftArm: { byField: {}, fallback },
    rightArm: { byField: {}, fallback },
    leftLeg: { byField: {}, fallback },
    rightLeg: { byField: {}, fallback },
  };
}

/**
 * Returns the easings of the transition out of each keyframe. An easing per field rounds the
 * corners of the path. During a step, landing or jump all fields share one easing instead, because
 * a trunk that ran ahead of a moving limb would pull it out of reach.
 */
export function fitPoseEasings(keyframes: TimedPose[]): PoseEasings[] {
  const hasPassThrough = keyframes.some(({ holdSeconds }) => holdSeconds === 0);
  const tracks = hasPassThrough ? PARTS.flatMap(part => fitTracks(keyframes, part)) : [];
  return keyframes.map((keyframe, index) => {
    if (!hasConstantSupport(keyframe, getCyclic(keyframes, index + 1).pose)) {
      return createPoseEasings(getSharedEasing(tracks, index));
    }
    const poseEasings = createPoseEasings(EASE_IN_OUT);
    for (const { part, field, easings } of tracks)
      poseEasings[part].byField[field] = easings[index];
    return poseEasings;
  });
}
