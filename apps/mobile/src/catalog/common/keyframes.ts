import { mirrorPose, type Keyframe, type Pose } from '@repless/figure';

type Timing = Omit<Keyframe, 'pose'>;

const REVERSAL_SECONDS = 0.15;
const HOLD_START_TIMING: Timing = { moveSeconds: 1.4, holdSeconds: 0.4 };
const HOLD_TIMING: Timing = { moveSeconds: 1.5, holdSeconds: 4 };

export function createKeyframes(poses: Pose[], timing: Timing = {}): Keyframe[] {
  return poses.map(pose => ({ pose, ...timing }));
}

/** Eases from `startPose` into `heldPose`, holds it and releases. */
export function createHoldKeyframes(startPose: Pose, heldPose: Pose): Keyframe[] {
  return [
    { pose: startPose, ...HOLD_START_TIMING },
    { pose: heldPose, ...HOLD_TIMING },
  ];
}

/** Returns `keyframes` followed by their mirror images, so that one loop covers both sides. */
export function alternateSides(keyframes: Keyframe[]): Keyframe[] {
  return [
    ...keyframes,
    ...keyframes.map(keyframe => ({ ...keyframe, pose: mirrorPose(keyframe.pose) })),
  ];
}

/** Plays `poses` in order and then in reverse, back to the first. */
export function createRoundTripKeyframes(poses: Pose[], timing: Timing): Keyframe[] {
  return createKeyframes([...poses, ...poses.slice(1, -1).reverse()], timing);
}

/** Plays `poses` and then their mirror images, all with the same `timing`. */
export function createAlternatingKeyframes(poses: Pose[], timing: Timing = {}): Keyframe[] {
  return alternateSides(createKeyframes(poses, timing));
}

/** Travels twice around the circle of `poses` in each direction, with a short stop to reverse. */
export function createCircleKeyframes([first, ...rest]: Pose[], turnSeconds: number): Keyframe[] {
  const moveSeconds = turnSeconds / (rest.length + 1);
  return [rest, [...rest].reverse()].flatMap(turn => [
    { pose: first, moveSeconds, holdSeconds: REVERSAL_SECONDS },
    ...createKeyframes([...turn, first, ...turn], { moveSeconds, holdSeconds: 0 }),
  ]);
}
