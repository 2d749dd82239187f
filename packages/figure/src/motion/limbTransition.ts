/** The state of one limb between two keyframes. */
import type { ContactLimb, Limb, LimbName } from '../authoring/types';
import { interpolateBasis } from '../math/basis';
import { lerp } from '../math/scalar';
import { addScaled, getLength, lerpVector, normalize, slerp, subtract } from '../math/vector';
import { getEndClearance } from '../skeleton/clearance';
import { getLimbGoal } from '../skeleton/limbGoal';
import { getRootPosition } from '../skeleton/trunk';
import type { LimbGoal, Trunk } from '../skeleton/types';
import { applyEasing, type Easing } from './easing';
import { interpolateFields, type FieldEasings } from './fields';

const MAX_STEP_HEIGHT = 9;
const STEP_HEIGHT_PER_LENGTH = 0.25;

/** Rises from 0 to 1 and returns to 0 during a step or a jump. */
export function getArcHeight(easing: Easing, progress: number): number {
  return Math.sin(Math.PI * applyEasing(easing, progress));
}

/** Undefined unless both limbs are contacts of the same surface. 0 means that the contact is fixed. */
export function getStepLength(from: Limb, to: Limb): number | undefined {
  if (from.kind !== 'contact' || to.kind !== 'contact' || from.surface !== to.surface)
    return undefined;
  return Math.hypot(to.x - from.x, to.outward - from.outward);
}

/** A limb in the air carries no weight, so its `bend` must not move the trunk. */
function liftContact(limb: ContactLimb, stepLength: number, arcHeight: number): ContactLimb {
  const stepHeight = Math.min(MAX_STEP_HEIGHT, stepLength * STEP_HEIGHT_PER_LENGTH);
  return { ...limb, bend: undefined, height: limb.height + stepHeight * arcHeight };
}

/** Undefined when `from` and `to` have different parameters; `blendLimbGoals` covers that case. */
export function interpolateLimb(
  from: Limb,
  to: Limb,
  easings: FieldEasings,
  progress: number,
): Limb | undefined {
  if (from === to || progress === 0) return from;
  if (from.kind !== to.kind) return undefined;
  const limb = interpolateFields(from, to, easings, progress);
  if (limb.kind !== 'contact') return limb;
  const stepLength = getStepLength(from, to);
  if (stepLength === undefined) return undefined;
  return stepLength === 0
    ? limb
    : liftContact(limb, stepLength, getArcHeight(easings.fallback, progress));
}

/** Interpolates direction and length about the root, so that the hand or foot follows an arc. */
export function blendLimbGoals(
  trunk: Trunk,
  name: LimbName,
  from: Limb,
  to: Limb,
  fraction: number,
): LimbGoal {
  const root = getRootPosition(trunk, name);
  const fromGoal = getLimbGoal(trunk, name, from);
  const toGoal = getLimbGoal(trunk, name, to);
  const fromChord = subtract(fromGoal.target, root);
  const toChord = subtract(toGoal.target, root);
  const direction = slerp(normalize(fromChord), normalize(toChord), fraction);
  const target = addScaled(
    root,
    direction,
    lerp(getLength(fromChord), getLength(toChord), fraction),
  );
  const endBasis = interpolateBasis(fromGoal.endBasis, toGoal.endBasis, fraction);
  return {
    target: { ...target, y: Math.max(target.y, getEndClearance(name, endBasis)) },
    hinge: lerpVector(fromGoal.hinge, toGoal.hinge, fraction),
    endBasis,
  };
}
