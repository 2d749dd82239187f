import { RADIANS_PER_DEGREE } from './scalar';
import { addWeighted, cross, lerpVector, orthonormalize, slerp, type Vector } from './vector';

/** An orientation, as three orthonormal axes. */
export type Basis = { forward: Vector; up: Vector; right: Vector };
export type Joint = { position: Vector; basis: Basis };
/** Distances in cm along the axes of a basis. */
export type Offset = { forward: number; up: number; right: number };

export const WORLD_BASIS: Basis = {
  forward: { x: 1, y: 0, z: 0 },
  up: { x: 0, y: 1, z: 0 },
  right: { x: 0, y: 0, z: 1 },
};

export function applyOffset(origin: Vector, basis: Basis, { forward, up, right }: Offset): Vector {
  return {
    x: origin.x + basis.forward.x * forward + basis.up.x * up + basis.right.x * right,
    y: origin.y + basis.forward.y * forward + basis.up.y * up + basis.right.y * right,
    z: origin.z + basis.forward.z * forward + basis.up.z * up + basis.right.z * right,
  };
}

export function getJointPoint(joint: Joint, offset: Offset): Vector {
  return applyOffset(joint.position, joint.basis, offset);
}

/** Positive `degrees` rotate `up` toward `forward`. */
export function pitchBasis(basis: Basis, degrees: number): Basis {
  if (degrees === 0) return basis;
  const cos = Math.cos(degrees * RADIANS_PER_DEGREE);
  const sin = Math.sin(degrees * RADIANS_PER_DEGREE);
  return {
    forward: addWeighted(basis.forward, cos, basis.up, -sin),
    up: addWeighted(basis.up, cos, basis.forward, sin),
    right: basis.right,
  };
}

/** Positive `degrees` rotate `up` toward `right`. */
export function rollBasis(basis: Basis, degrees: number): Basis {
  if (degrees === 0) return basis;
  const cos = Math.cos(degrees * RADIANS_PER_DEGREE);
  const sin = Math.sin(degrees * RADIANS_PER_DEGREE);
  return {
    forward: basis.forward,
    up: addWeighted(basis.up, cos, basis.right, sin),
    right: addWeighted(basis.right, cos, basis.up, -sin),
  };
}

/** Positive `degrees` rotate `forward` toward `right`. */
export function yawBasis(basis: Basis, degrees: number): Basis {
  if (degrees === 0) return basis;
  const cos = Math.cos(degrees * RADIANS_PER_DEGREE);
  const sin = Math.sin(degrees * RADIANS_PER_DEGREE);
  return {
    forward: addWeighted(basis.forward, cos, basis.right, sin),
    up: basis.up,
    right: addWeighted(basis.right, cos, basis.forward, -sin),
  };
}

/** Applies `pitch`, `roll` and `yaw` in that order, each about the already rotated axes. */
export function rotateBasis(basis: Basis, pitch: number, roll: number, yaw: number): Basis {
  return yawBasis(rollBasis(pitchBasis(basis, pitch), roll), yaw);
}

export function createBasis(up: Vector, approximateRight: Vector): Basis {
  const right = orthonormalize(approximateRight, up);
  return { forward: cross(up, right), up, right };
}

export function interpolateBasis(from: Basis, to: Basis, fraction: number): Basis {
  return createBasis(slerp(from.up, to.up, fraction), lerpVector(from.right, to.right, fraction));
}
