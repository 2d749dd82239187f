import type { FigureAnimation, Pose } from '@repless/figure';

const MOVE_SECONDS = 1.4;
const START_HOLD_SECONDS = 0.4;
const HOLD_SECONDS = 4;

/** Builds a loop that eases from `startPose` into `heldPose`, which is also the poster. */
export function createHoldAnimation(
  cameraYaw: number,
  startPose: Pose,
  heldPose: Pose,
): FigureAnimation {
  return {
    cameraYaw,
    posterIndex: 1,
    keyframes: [
      { pose: startPose, moveSeconds: MOVE_SECONDS, holdSeconds: START_HOLD_SECONDS },
      { pose: heldPose, moveSeconds: MOVE_SECONDS, holdSeconds: HOLD_SECONDS },
    ],
  };
}
