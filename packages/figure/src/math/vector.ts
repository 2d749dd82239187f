import { RADIANS_PER_DEGREE, getArcCosine } from './scalar';

/** In cm. World axes: x forward, y up, z right. View axes: x right, y up, z toward the camera. */
export type Vector = { x: number; y: number; z: number };
export type Point = { x: number; y: number };

export const ZERO_VECTOR: Vector = { x: 0, y: 0, z: 0 };

export function dot(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function cross(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function scale(vector: Vector, factor: number): Vector {
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

export function add(a: Vector, b: Vector): Vector {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function subtract(a: Vector, b: Vector): Vector {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

/** `a + b * factor` */
export function addScaled(a: Vector, b: Vector, factor: number): Vector {
  return { x: a.x + b.x * factor, y: a.y + b.y * factor, z: a.z + b.z * factor };
}

/** `a * weightA + b * weightB` */
export function addWeighted(a: Vector, weightA: number, b: Vector, weightB: number): Vector {
  return {
    x: a.x * weightA + b.x * weightB,
    y: a.y * weightA + b.y * weightB,
    z: a.z * weightA + b.z * weightB,
  };
}

export function getLength(vector: Vector): number {
  return Math.sqrt(dot(vector, vector));
}

export function getDistance(a: Vector, b: Vector): number {
  return getLength(subtract(a, b));
}

/** Distance in the xy plane, which in view space is the distance on screen. */
export function getPlanarDistance(a: Point, b: Point): number {
  const deltaX = a.x - b.x;
  const deltaY = a.y - b.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** The zero vector is returned unchanged. */
export function normalize(vector: Vector): Vector {
  return scale(vector, 1 / (getLength(vector) || 1));
}

/** Angle in degrees between the unit vectors `a` and `b`. */
export function getAngle(a: Vector, b: Vector): number {
  return getArcCosine(dot(a, b));
}

/** Unit component of `vector` perpendicular to the unit vector `axis`. */
export function orthonormalize(vector: Vector, axis: Vector): Vector {
  return normalize(addScaled(vector, axis, -dot(vector, axis)));
}

export function lerpVector(from: Vector, to: Vector, fraction: number): Vector {
  return addWeighted(from, 1 - fraction, to, fraction);
}

/** Constant-speed interpolation of unit vectors. A normalized lerp jumps between near opposites. */
export function slerp(from: Vector, to: Vector, fraction: number): Vector {
  const angle = getAngle(from, to) * RADIANS_PER_DEGREE * fraction;
  return addWeighted(from, Math.cos(angle), orthonormalize(to, from), Math.sin(angle));
}
