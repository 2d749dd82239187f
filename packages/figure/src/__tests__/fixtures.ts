import {
  HIGH_PLANK,
  QUADRUPED,
  STANDING,
  aimLimb,
  extendPose,
  mirrorPose,
  plantFoot,
  plantPalm,
  reachTo,
  type FigureAnimation,
  type Keyframe,
  type Pose,
} from '..';

export function createAnimation(keyframes: Keyframe[], cameraYaw = 10): FigureAnimation {
  return { cameraYaw, posterIndex: 0, keyframes };
}

export function animatePoses(poses: Pose[], cameraYaw?: number): FigureAnimation {
  return createAnimation(
    poses.map(pose => ({ pose })),
    cameraYaw,
  );
}

export const PUSH_UP = animatePoses([
  extendPose(HIGH_PLANK, { arms: plantPalm(38, 24, { bend: 4, flare: 25 }) }),
  extendPose(HIGH_PLANK, {
    y: 28,
    pitch: 83,
    arms: plantPalm(38, 24, { bend: 102, flare: 25 }),
    legs: plantFoot(-86, 8, { heel: 82, bend: 2 }),
  }),
]);

export const BIRD_DOG_REACH = extendPose(QUADRUPED, {
  leftArm: aimLimb(172, { endAngle: 60 }),
  rightLeg: aimLimb(-12, { bend: 2, endAngle: 35 }),
});
export const BIRD_DOG = animatePoses([
  QUADRUPED,
  BIRD_DOG_REACH,
  QUADRUPED,
  mirrorPose(BIRD_DOG_REACH),
]);

const JUMP_TIMING = { moveSeconds: 0.42, holdSeconds: 0.05, jumpHeight: 8 };
export const JUMPING_JACK = createAnimation(
  [
    extendPose(STANDING, {
      arms: aimLimb(0, { spread: 10, rotation: 60, bend: 8 }),
      legs: plantFoot(10, 8, { turn: 10, bend: 14 }),
    }),
    extendPose(STANDING, {
      y: 88,
      arms: aimLimb(0, { spread: 138, rotation: 85, bend: 20, endAngle: 0 }),
      legs: plantFoot(10, 45, { turn: 30, bend: 12, flare: 40 }),
    }),
  ].map(pose => ({ pose, ...JUMP_TIMING })),
  90,
);

export const ARM_CIRCLE_RADIUS = 20;

export function createArmCircles(holdSeconds: number): FigureAnimation {
  const keyframes = [0, 1, 2, 3].map(quarter => {
    const forward = Math.round(ARM_CIRCLE_RADIUS * Math.sin((quarter * Math.PI) / 2));
    const up = Math.round(ARM_CIRCLE_RADIUS * Math.cos((quarter * Math.PI) / 2));
    return {
      pose: extendPose(STANDING, { arms: reachTo(forward, up, 60) }),
      moveSeconds: 0.5,
      holdSeconds,
    };
  });
  return createAnimation(keyframes);
}
