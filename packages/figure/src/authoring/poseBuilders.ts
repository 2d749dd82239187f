import type { Limb, Pose, PoseOverride } from './types';

/** `arms` and `legs` set both sides; a named limb overrides them. */
export function extendPose(base: Pose, { arms, legs, ...override }: PoseOverride): Pose {
  return {
    ...base,
    ...(arms && { leftArm: arms, rightArm: arms }),
    ...(legs && { leftLeg: legs, rightLeg: legs }),
    ...override,
  };
}

function mirrorLimb(limb: Limb): Limb {
  return limb.kind === 'contact' ? { ...limb, edge: -limb.edge } : limb;
}

/** Reflects `pose` through the plane z = 0, for exercises that alternate sides within one loop. */
export function mirrorPose(pose: Pose): Pose {
  return {
    ...pose,
    z: -pose.z,
    lean: -pose.lean,
    turn: -pose.turn,
    sideBend: -pose.sideBend,
    twist: -pose.twist,
    headTurn: -pose.headTurn,
    leftArm: mirrorLimb(pose.rightArm),
    rightArm: mirrorLimb(pose.leftArm),
    leftLeg: mirrorLimb(pose.rightLeg),
    rightLeg: mirrorLimb(pose.leftLeg),
  };
}
