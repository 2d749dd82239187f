import { mirrorPose, type Keyframe } from '@repless/figure';

/** Returns `keyframes` followed by their mirror images, so that one loop covers both sides. */
export function alternateSides(keyframes: Keyframe[]): Keyframe[] {
  return [
    ...keyframes,
    ...keyframes.map(keyframe => ({ ...keyframe, pose: mirrorPose(keyframe.pose) })),
  ];
}
