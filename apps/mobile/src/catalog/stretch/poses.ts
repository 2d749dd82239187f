import { plantFoot, reachTo, type Keyframe, type Pose } from '@repless/figure';

export const HANDS_ON_HIPS = reachTo(2, -33, 18, 75);

/** Seated with the heels on the floor and the knees straight. */
export const EXTENDED_SEATED_LEG = plantFoot(98, 9, { heel: -72 });

/** Eases from `startPose` into `heldPose`, holds it and releases. */
export function createStretchKeyframes(startPose: Pose, heldPose: Pose): Keyframe[] {
  return [
    { pose: startPose, moveSeconds: 1.5, holdSeconds: 0.3 },
    { pose: heldPose, moveSeconds: 1.7, holdSeconds: 4 },
  ];
}
