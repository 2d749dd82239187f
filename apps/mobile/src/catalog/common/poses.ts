import {
  HIGH_PLANK,
  STANDING,
  SUPINE,
  aimLimb,
  extendPose,
  plantFoot,
  plantKnee,
  reachTo,
} from '@repless/figure';

export const HANDS_ON_HIPS = reachTo(2, -29, 22, 75);
export const HANDS_BEHIND_HEAD = reachTo(-2, 15, 13, 65);
export const FISTS_AT_CHIN = reachTo(21, 4, 11);
export const CLASPED_HANDS = { arms: reachTo(26, -6, 3, 25), grip: 1 };

export const STANDING_HANDS_ON_HIPS = extendPose(STANDING, { arms: HANDS_ON_HIPS });

/** Pelvis shifted over the left foot, so that the right leg can lift. */
export const LEFT_STANCE = extendPose(STANDING, { y: 94.5, z: -7 });

export const SQUAT_TOP = extendPose(STANDING, { legs: plantFoot(10, 18, { turn: 14, bend: 5 }) });
export const SQUAT_BOTTOM = extendPose(STANDING, {
  x: -24,
  y: 50,
  pitch: 36,
  curl: -12,
  headNod: -20,
  arms: aimLimb(120, { endAngle: 75 }),
  legs: plantFoot(10, 18, { turn: 14, flare: 12 }),
});

/** Right foot in front. */
export const SPLIT_SQUAT_TOP = extendPose(STANDING_HANDS_ON_HIPS, {
  x: -34,
  y: 83,
  pitch: 4,
  rightLeg: plantFoot(10, 11, { turn: 8 }),
  leftLeg: plantFoot(-88, 11, { heel: 52 }),
});
export const SPLIT_SQUAT_BOTTOM = extendPose(SPLIT_SQUAT_TOP, {
  x: -39,
  y: 54,
  leftLeg: plantFoot(-88, 11, { heel: 74 }),
});

export const FORWARD_FOLD = extendPose(STANDING, {
  x: -13,
  y: 93,
  pitch: 131,
  curl: 47,
  headNod: 10,
  arms: aimLimb(120, { spread: 12, bend: 57, rotation: -18 }),
  legs: plantFoot(10, 11, { turn: 8, bend: 14 }),
});

export const TALL_KNEELING = extendPose(STANDING, { y: 49, legs: plantKnee(0, 10) });

export const DOWNWARD_DOG = extendPose(HIGH_PLANK, {
  x: -36,
  y: 80,
  pitch: 136,
  curl: -8,
  headNod: 20,
  legs: plantFoot(-86, 8, { heel: 22, bend: 2 }),
});

/** Anchored at the pelvis, so that the hips stay on the floor while the shoulders rise. */
export const SUPINE_FROM_PELVIS = extendPose(SUPINE, { origin: 'pelvis', x: 0, y: 11.5 });

export const BRIDGE_TOP = extendPose(SUPINE, { y: 10.5, pitch: -118, curl: 8, headNod: 32 });
