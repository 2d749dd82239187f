import type { LimbName } from '../authoring/types';
import type { Basis, Joint } from '../math/basis';
import type { Vector } from '../math/vector';

export type Trunk = { spine: Joint[]; neck: Joint; head: Joint; protraction: number };

/** The input of inverse kinematics, in world space. Every kind of limb reduces to it. */
export type LimbGoal = {
  /** Position of the wrist or ankle. */
  target: Vector;
  /** Axis of the elbow or knee. */
  hinge: Vector;
  /** Orientation of the hand or foot. */
  endBasis: Basis;
  /** Position of the elbow or knee, when it is on the floor. */
  pivot?: Vector;
};

/** Each bone extends from its joint along `-basis.up`. */
export type LimbJoints = { root: Joint; middle: Joint; end: Joint };
export type SolvedLimb = LimbJoints & { goal: LimbGoal; isPlanted: boolean };

export type Skeleton = Trunk & Record<LimbName, SolvedLimb> & { grip: number };
