import { STANDING, aimLimb, extendPose, plantFoot, type Limb } from '@repless/figure';

export const SHOULDER_WIDTH_STANCE = extendPose(STANDING, {
  y: 94,
  legs: plantFoot(10, 20, { turn: 10, bend: 8 }),
});

/** Flat back and soft knees, with the arms hanging below the shoulders. */
export const HIP_HINGE = extendPose(STANDING, {
  x: -20,
  y: 89,
  pitch: 60,
  curl: -8,
  headNod: -6,
  arms: aimLimb(58, { bend: 10 }),
  legs: plantFoot(10, 14, { turn: 8, bend: 30 }),
});

/** Arm moved sideways in the plane of the trunk: `spread` 90 is level with the shoulder. */
export function aimArmSideways(spread: number, bend = 5): Limb {
  return aimLimb(0, { spread, bend, rotation: 88, endAngle: 0 });
}
