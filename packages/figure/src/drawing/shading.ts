/** Chooses how far each limb's colour moves toward its far-side tone. */
import { getSideSign } from '../anatomy/bones';
import { PELVIS_INDEX } from '../anatomy/trunk';
import type { LimbName } from '../authoring/types';
import { applyRamp, lerp } from '../math/scalar';
import { dot } from '../math/vector';
import { getParentJoint } from '../skeleton/trunk';
import type { FigureView } from './shape';

/** Over the cosine between a limb's side and the direction away from the camera. */
const FAR_SIDE_RAMP = { zeroAt: 0.25, oneAt: 0.8 };
/** Over the cosine between a limb's side and the direction of the floor. */
const LOWER_SIDE_RAMP = { zeroAt: 0.5, oneAt: 1 };
const MAX_LOWER_SIDE_SHADE = 0.35;
/** Over the distance of one foot behind the other, in cm. */
const REAR_LEG_RAMP = { zeroAt: 10, oneAt: 60 };
const MAX_REAR_LEG_SHADE = 0.8;
/** Over the sine between the hip axis and the screen's horizontal. */
const FRONTAL_RAMP = { zeroAt: 0.6, oneAt: 0.45 };

/** 1 when the camera faces the front or back of an upright pelvis, 0 in three-quarter views. */
export function getFrontalWeight({ spine }: FigureView): number {
  const { right } = spine[PELVIS_INDEX].basis;
  return applyRamp(Math.hypot(right.z, right.y), FRONTAL_RAMP);
}

/** Shades a limb on the far side of the body, and less so one on the lower side. */
export function getSideShade({ skeleton, camera }: FigureView, name: LimbName): number {
  const { right } = getParentJoint(skeleton, name).basis;
  const side = getSideSign(name);
  const farSideShade = applyRamp(-side * dot(right, camera.right), FAR_SIDE_RAMP);
  const lowerSideShade = applyRamp(-side * right.y, LOWER_SIDE_RAMP);
  return Math.max(farSideShade, Math.min(lowerSideShade, MAX_LOWER_SIDE_SHADE));
}

/** A frontal view has no far side, so it shades the rear leg. */
export function getLegShade(view: FigureView, name: LimbName): number {
  const { leftLeg, rightLeg } = view.skeleton;
  const leftFootLead = (leftLeg.end.position.x - rightLeg.end.position.x) * view.camera.right.x;
  const rearShade = applyRamp(getSideSign(name) * leftFootLead, REAR_LEG_RAMP);
  return lerp(
    getSideShade(view, name),
    Math.min(rearShade, MAX_REAR_LEG_SHADE),
    getFrontalWeight(view),
  );
}
