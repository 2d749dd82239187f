/** Approximates the volume that the figure sweeps, for the floor and the view box. */
import { ARM_BONES, LEG_BONES } from '../anatomy/bones';
import { BUN_RADIUS } from '../anatomy/head';
import { createOffset } from '../anatomy/primitives';
import { CHEST_INDEX, PELVIS_INDEX, WAIST_INDEX } from '../anatomy/trunk';
import { getBunPosition } from '../drawing/drawHead';
import { getJointPoint } from '../math/basis';
import { clamp } from '../math/scalar';
import type { Vector } from '../math/vector';
import { sampleSkeleton } from '../motion/sampleSkeleton';
import { getTransitionSeconds, type Timeline } from '../motion/timeline';
import type { Skeleton, SolvedLimb } from '../skeleton/types';

export type Sphere = { center: Vector; radius: number };

const HEAD_RADIUS = 12;
const TRUNK_RADIUS = 14;
const EXTREMITY_RADIUS = 4;
/** Relative to the wrist or ankle. */
const FINGERS = createOffset(0, -13);
const HEEL = createOffset(-3, -5);
const TOES = createOffset(17, -5);

/** The samples are shared between the transitions, which bounds the cost of a long animation. */
const TARGET_SAMPLE_COUNT = 20;
const MIN_SAMPLES_PER_TRANSITION = 2;
const MAX_SAMPLES_PER_TRANSITION = 8;

function getArmSpheres({ middle, end }: SolvedLimb): Sphere[] {
  return [
    { center: middle.position, radius: ARM_BONES.middleRadius },
    { center: end.position, radius: EXTREMITY_RADIUS },
    { center: getJointPoint(end, FINGERS), radius: EXTREMITY_RADIUS },
  ];
}

function getLegSpheres({ middle, end }: SolvedLimb): Sphere[] {
  return [
    { center: middle.position, radius: LEG_BONES.middleRadius },
    { center: getJointPoint(end, HEEL), radius: EXTREMITY_RADIUS },
    { center: getJointPoint(end, TOES), radius: EXTREMITY_RADIUS },
  ];
}

export function getSkeletonSpheres(skeleton: Skeleton): Sphere[] {
  const { head, spine } = skeleton;
  return [
    { center: head.position, radius: HEAD_RADIUS },
    { center: getBunPosition(head), radius: BUN_RADIUS },
    { center: spine[PELVIS_INDEX].position, radius: TRUNK_RADIUS },
    { center: spine[WAIST_INDEX].position, radius: TRUNK_RADIUS },
    { center: spine[CHEST_INDEX].position, radius: TRUNK_RADIUS },
  ].concat(
    getArmSpheres(skeleton.leftArm),
    getArmSpheres(skeleton.rightArm),
    getLegSpheres(skeleton.leftLeg),
    getLegSpheres(skeleton.rightLeg),
  );
}

export function getMotionSpheres(timeline: Timeline): Sphere[] {
  const evenShare = Math.round(TARGET_SAMPLE_COUNT / timeline.segments.length);
  const sampleCount = clamp(evenShare, MIN_SAMPLES_PER_TRANSITION, MAX_SAMPLES_PER_TRANSITION);
  const sampleTimes = timeline.segments.flatMap(segment =>
    Array.from({ length: sampleCount }, (_, index) =>
      getTransitionSeconds(segment, index / sampleCount),
    ),
  );
  return sampleTimes.flatMap(seconds => getSkeletonSpheres(sampleSkeleton(timeline, seconds)));
}
