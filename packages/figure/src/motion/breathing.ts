/** Breathing during long holds. It is applied after the solvers, so it cannot move a contact. */
import { SHOULDER_INDEX, TRUNK_SECTIONS, WAIST_INDEX, type TrunkSection } from '../anatomy/trunk';
import { pitchBasis, type Joint } from '../math/basis';
import { applyRamp } from '../math/scalar';
import { addScaled, scale, type Vector } from '../math/vector';
import type { Skeleton, SolvedLimb } from '../skeleton/types';
import { findSegment, type Timeline } from './timeline';

const MIN_BREATHING_HOLD_SECONDS = 1.5;
const FULL_BREATH_SECONDS = 3;
/** Displacements at full inhalation, in cm and degrees. */
const SHOULDER_LIFT = 1.4;
const HEAD_PITCH = -3;
const RIB_CAGE_GROWTH = { front: 1.5, back: 0.6, halfWidth: 0.6 };
/** Share of `RIB_CAGE_GROWTH` for each entry of `TRUNK_SECTIONS`. */
const GROWTH_SHARES = [0, 0, 0.3, 0.7, 1, 1, 0.8, 0.3, 0, 0];
const LIFT_RAMP = { zeroAt: WAIST_INDEX, oneAt: SHOULDER_INDEX };

/**
 * From 0 (exhaled) to 1. A hold contains a whole number of breaths, so it starts and ends at rest.
 * A breath that has to be quick is also shallow.
 */
export function getInhalation(timeline: Timeline, seconds: number): number {
  const { segment, elapsedSeconds } = findSegment(timeline, seconds);
  const { holdSeconds } = segment;
  if (holdSeconds < MIN_BREATHING_HOLD_SECONDS || elapsedSeconds >= holdSeconds) return 0;
  const breathSeconds = holdSeconds / Math.max(1, Math.floor(holdSeconds / FULL_BREATH_SECONDS));
  const depth = Math.min(1, breathSeconds / FULL_BREATH_SECONDS);
  return depth * Math.sin((Math.PI * elapsedSeconds) / breathSeconds) ** 2;
}

export function getInhaledSections(inhalation: number): readonly TrunkSection[] {
  return TRUNK_SECTIONS.map(({ distance, front, back, halfWidth }, index) => {
    const share = GROWTH_SHARES[index] * inhalation;
    return {
      distance,
      front: front + RIB_CAGE_GROWTH.front * share,
      back: back + RIB_CAGE_GROWTH.back * share,
      halfWidth: halfWidth + RIB_CAGE_GROWTH.halfWidth * share,
    };
  });
}

function liftJoint({ position, basis }: Joint, lift: Vector, share = 1): Joint {
  return { position: addScaled(position, lift, share), basis };
}

/** A planted arm follows with its shoulder only. */
function liftArm(arm: SolvedLimb, lift: Vector): SolvedLimb {
  const root = liftJoint(arm.root, lift);
  if (arm.isPlanted) return { ...arm, root };
  return { ...arm, root, middle: liftJoint(arm.middle, lift), end: liftJoint(arm.end, lift) };
}

/** Lengthens the upper spine, which carries the head and the arms with it. */
export function applyInhalation(skeleton: Skeleton, inhalation: number): Skeleton {
  if (inhalation === 0) return skeleton;
  const lift = scale(skeleton.spine[SHOULDER_INDEX].basis.up, SHOULDER_LIFT * inhalation);
  const head = liftJoint(skeleton.head, lift);
  return {
    ...skeleton,
    spine: skeleton.spine.map((joint, index) =>
      liftJoint(joint, lift, applyRamp(index, LIFT_RAMP)),
    ),
    neck: liftJoint(skeleton.neck, lift),
    head: { ...head, basis: pitchBasis(head.basis, HEAD_PITCH * inhalation) },
    leftArm: liftArm(skeleton.leftArm, lift),
    rightArm: liftArm(skeleton.rightArm, lift),
  };
}
