/** Orthographic projection. A camera's `right` axis points from the figure toward the viewer. */
import { WORLD_BASIS, rollBasis, yawBasis, type Basis, type Joint } from '../math/basis';
import { dot, type Vector } from '../math/vector';

const DEFAULT_PITCH = 9;

/** `yaw` 0 shows the right side and 90 the front. `pitch` is the angle above the horizon. */
export function createCamera(yaw: number, pitch = DEFAULT_PITCH): Basis {
  return rollBasis(yawBasis(WORLD_BASIS, -yaw), -pitch);
}

export function projectVector(camera: Basis, vector: Vector): Vector {
  return {
    x: dot(vector, camera.forward),
    y: dot(vector, camera.up),
    z: dot(vector, camera.right),
  };
}

export function projectJoint(camera: Basis, { position, basis }: Joint): Joint {
  return {
    position: projectVector(camera, position),
    basis: {
      forward: projectVector(camera, basis.forward),
      up: projectVector(camera, basis.up),
      right: projectVector(camera, basis.right),
    },
  };
}
