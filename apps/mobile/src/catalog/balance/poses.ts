import { STANDING, aimLimb, extendPose, mirrorPose, reachTo, type Keyframe } from '@repless/figure';

export const HANDS_ON_HIPS = reachTo(2, -33, 18, 75);
export const ARMS_OUT = aimLimb(0, { spread: 68, bend: 10, endAngle: 0 });

export const STANDING_HANDS_ON_HIPS = extendPose(STANDING, { arms: HANDS_ON_HIPS });

/** Pelvis shifted over the left foot, so that the right leg can lift. */
export const LEFT_STANCE = extendPose(STANDING, { y: 94.5, z: -7 });

export const KNEE_LIFTED = extendPose(LEFT_STANCE, {
  arms: HANDS_ON_HIPS,
  rightLeg: aimLimb(85, { bend: 92 }),
});

/** Repeats `keyframes` with mirrored poses, for exercises that alternate sides within one loop. */
export function alternateSides(keyframes: Keyframe[]): Keyframe[] {
  return [
    ...keyframes,
    ...keyframes.map(keyframe => ({ ...keyframe, pose: mirrorPose(keyframe.pose) })),
  ];
}
