/** Rules for each keyframe and for the transition that leaves it. */
import { LIMB_NAMES, type LimbName, type Pose } from '../authoring/types';
import { getDistance } from '../math/vector';
import { getStepLength } from '../motion/limbTransition';
import type { Segment } from '../motion/timeline';
import type { Skeleton } from '../skeleton/types';
import { getFlexion, getImbalance, getSupportPoints } from './measurements';
import type { Check } from './types';

const TRUNK_ANGLE_LIMITS = [
  { field: 'curl', maxDegrees: 80 },
  { field: 'sideBend', maxDegrees: 45 },
  { field: 'twist', maxDegrees: 70 },
  { field: 'headNod', maxDegrees: 50 },
  { field: 'headTurn', maxDegrees: 80 },
] as const;
const MAX_SOLVER_CORRECTION_CM = 15;
const MAX_IMBALANCE_CM = 16;
const MAX_BEND_ERROR_DEGREES = 8;
/** A shorter step is a mistyped coordinate of a contact that should stay fixed. */
const MIN_STEP_CM = 8;

function checkLimb(segment: Segment, skeleton: Skeleton, name: LimbName, check: Check): void {
  const limb = segment.pose[name];
  if (limb.kind === 'free') check('hyperextension-degrees', name, -limb.bend, 0);
  if (limb.kind === 'contact' && limb.bend !== undefined) {
    const bendError = Math.abs(getFlexion(skeleton[name]) - limb.bend);
    check('bend-error-degrees', name, bendError, MAX_BEND_ERROR_DEGREES);
  }
  const stepLength = getStepLength(limb, segment.nextPose[name]) ?? 0;
  if (stepLength < MIN_STEP_CM) check('contact-slide-cm', name, stepLength, 0);
}

export function checkKeyframe(
  authoredPose: Pose,
  segment: Segment,
  skeleton: Skeleton,
  check: Check,
): void {
  const { pose, nextPose } = segment;
  check('origin-change', 'origin', Number(pose.origin !== nextPose.origin), 0);
  check('solver-correction-cm', 'trunk', getDistance(authoredPose, pose), MAX_SOLVER_CORRECTION_CM);
  check('imbalance-cm', 'trunk', getImbalance(skeleton), MAX_IMBALANCE_CM);
  for (const { field, maxDegrees } of TRUNK_ANGLE_LIMITS) {
    check('trunk-angle-degrees', field, Math.abs(pose[field]), maxDegrees);
  }
  for (const name of LIMB_NAMES) checkLimb(segment, skeleton, name, check);
}

export function checkTransitionMidpoint(segment: Segment, skeleton: Skeleton, check: Check): void {
  const isAirborne = getSupportPoints(skeleton).length === 0;
  check('airborne-without-jump', 'trunk', Number(isAirborne && segment.exitJumpHeight === 0), 0);
}
