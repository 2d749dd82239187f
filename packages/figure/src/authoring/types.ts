/** Authoring format. Lengths are in cm and angles in degrees. */

/** Joint angles relative to the trunk. With all zeros the limb is straight and points at the feet. */
export type FreeLimb = {
  kind: 'free';
  /** Flexion: 90 is straight ahead of the trunk, 180 is overhead. */
  swing: number;
  /** Abduction, applied after `swing`. */
  spread: number;
  /** Elbow or knee flexion. */
  bend: number;
  /** External rotation about the upper bone. */
  rotation: number;
  /** Foot: plantar flexion. Hand: pronation (0 is palm inward). */
  endAngle: number;
};

/** Wrist or ankle target relative to the shoulder centre or pelvis, along the trunk's axes. */
export type ReachLimb = {
  kind: 'reach';
  forward: number;
  up: number;
  outward: number;
  flare: number;
};

/** Limb in contact with the floor. */
export type ContactLimb = {
  kind: 'contact';
  /** Selects the point at (`x`, `outward`): the wrist, elbow, ball of the foot or knee. */
  surface: 'palm' | 'forearm' | 'foot' | 'knee';
  x: number;
  /** Distance from the centre line toward the limb's own side. */
  outward: number;
  /** Height of the supporting surface, e.g. a foot stacked on the other foot. */
  height: number;
  /** Heading of the fingers or toes: 0 is +x, 90 is outward. */
  turn: number;
  /** Foot pitch: 0 is flat, 70 is on the toes, 160 is on the instep, negative is on the heel. */
  heel: number;
  /** Foot rotation about the leg axis, toward +z: +-90 is on the edge of the shoe. */
  edge: number;
  /** Outward rotation of the elbow or knee about the root-to-end axis. */
  flare: number;
  /** Required elbow or knee flexion. When set, the solver moves the trunk to satisfy it. */
  bend?: number;
};

export type Limb = FreeLimb | ReachLimb | ContactLimb;
export const LIMB_NAMES = ['leftArm', 'rightArm', 'leftLeg', 'rightLeg'] as const;
export type LimbName = (typeof LIMB_NAMES)[number];

export type TrunkPose = {
  /** Position of `origin`. An estimate is sufficient when contacts constrain the trunk. */
  x: number;
  y: number;
  z: number;
  /** Direction of the pelvis-to-shoulder chord: 0 upright, 90 face down, -90 face up. */
  pitch: number;
  /** Whole-trunk tilt toward the right. */
  lean: number;
  /** Whole-trunk rotation about the spine toward the right: pitch 90 with turn +-90 is side-lying. */
  turn: number;
  /** Spine flexion: positive rounds the back, negative arches it. */
  curl: number;
  /** Lateral flexion of the spine toward the right. */
  sideBend: number;
  /** Rotation of the shoulders toward the right, relative to the pelvis. */
  twist: number;
  /** Distance of both shoulder joints ahead of their rest position; negative retracts them. */
  protraction: number;
  /** Positive lowers the chin. */
  headNod: number;
  /** Positive looks toward the right. */
  headTurn: number;
  /** 0 is an open hand, 1 is a fist. Planted hands are always open. */
  grip: number;
};

/** The point of the trunk that `x`, `y` and `z` position. */
export type Origin = 'pelvis' | 'shoulders';
export type Pose = TrunkPose & Record<LimbName, Limb> & { origin: Origin };
export type PoseOverride = Partial<Pose> & { arms?: Limb; legs?: Limb };

export type Keyframe = {
  pose: Pose;
  /** Duration of the transition into this keyframe. */
  moveSeconds?: number;
  /** 0 passes through the pose without stopping; a long hold breathes. */
  holdSeconds?: number;
  /** Peak height of a jump during the transition into this keyframe. */
  jumpHeight?: number;
};

export type FigureAnimation = {
  /** 0 shows the right side, 90 shows the front. */
  cameraYaw: number;
  /** Angle of the camera above the horizon. About 30 shows movement along the floor. */
  cameraPitch?: number;
  keyframes: Keyframe[];
  /** Index of the keyframe used as the still image. */
  posterIndex: number;
};
