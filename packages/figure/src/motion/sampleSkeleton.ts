import type { Limb, LimbName, TrunkPose } from '../authoring/types';
import { clamp } from '../math/scalar';
import { getLimbGoal } from '../skeleton/limbGoal';
import { solveLimb } from '../skeleton/limbSolver';
import { buildTrunk } from '../skeleton/trunk';
import { solveTrunk } from '../skeleton/trunkSolver';
import type { Skeleton, SolvedLimb, Trunk } from '../skeleton/types';
import { applyEasing } from './easing';
import { interpolateFields } from './fields';
import { blendLimbGoals, getArcHeight, getStepLength, interpolateLimb } from './limbTransition';
import { findSegment, type Segment, type Timeline } from './timeline';

/** `progress` is 0 during the hold, then runs to 1. `flightHeight` is 0 except in a jump. */
type Instant = { segment: Segment; progress: number; flightHeight: number };
type SampledLimbs = Record<LimbName, Limb | undefined>;

const FRAME_SOLVER_ITERATIONS = 60;

function getInstant(timeline: Timeline, seconds: number): Instant {
  const { segment, elapsedSeconds } = findSegment(timeline, seconds);
  const progress = clamp((elapsedSeconds - segment.holdSeconds) / segment.exitSeconds, 0, 1);
  const arcHeight = getArcHeight(segment.exitEasings.trunk.fallback, progress);
  return { segment, progress, flightHeight: segment.exitJumpHeight * arcHeight };
}

function sampleLimb(
  { segment, progress, flightHeight }: Instant,
  name: LimbName,
): Limb | undefined {
  const { pose, nextPose, exitEasings } = segment;
  const limb = interpolateLimb(pose[name], nextPose[name], exitEasings[name], progress);
  if (limb?.kind !== 'contact' || flightHeight === 0) return limb;
  return { ...limb, height: Math.max(limb.height, flightHeight) };
}

/** The trunk is solved in every frame, because interpolation alone would bend straight limbs. */
function sampleTrunkPose(
  { segment, progress, flightHeight }: Instant,
  limbs: SampledLimbs,
): TrunkPose {
  const { pose, nextPose, exitEasings } = segment;
  const estimate = interpolateFields(pose, nextPose, exitEasings.trunk, progress);
  estimate.y += flightHeight;
  return solveTrunk(estimate, pose.origin, limbs, FRAME_SOLVER_ITERATIONS);
}

function solveSampledLimb(
  instant: Instant,
  trunk: Trunk,
  limbs: SampledLimbs,
  name: LimbName,
): SolvedLimb {
  const { segment, progress, flightHeight } = instant;
  const from = segment.pose[name];
  const to = progress === 0 ? from : segment.nextPose[name];
  const limb = limbs[name];
  const fraction = applyEasing(segment.exitEasings[name].fallback, progress);
  const goal = limb
    ? getLimbGoal(trunk, name, limb)
    : blendLimbGoals(trunk, name, from, to, fraction);
  const { root, middle, end } = solveLimb(trunk, name, goal);
  return {
    root,
    middle,
    end,
    goal,
    isPlanted: flightHeight === 0 && getStepLength(from, to) === 0,
  };
}

export function sampleSkeleton(timeline: Timeline, seconds: number): Skeleton {
  const instant = getInstant(timeline, seconds);
  const limbs = {
    leftArm: sampleLimb(instant, 'leftArm'),
    rightArm: sampleLimb(instant, 'rightArm'),
    leftLeg: sampleLimb(instant, 'leftLeg'),
    rightLeg: sampleLimb(instant, 'rightLeg'),
  };
  const trunkPose = sampleTrunkPose(instant, limbs);
  const trunk = buildTrunk(trunkPose, instant.segment.pose.origin);
  return {
    ...trunk,
    leftArm: solveSampledLimb(instant, trunk, limbs, 'leftArm'),
    rightArm: solveSampledLimb(instant, trunk, limbs, 'rightArm'),
    leftLeg: solveSampledLimb(instant, trunk, limbs, 'leftLeg'),
    rightLeg: solveSampledLimb(instant, trunk, limbs, 'rightLeg'),
    grip: trunkPose.grip,
  };
}
