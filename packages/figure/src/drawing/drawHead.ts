import { BUN_CENTER, BUN_RADIUS, EARS, HEAD_PARTS, NOSE_HULL } from '../anatomy/head';
import { createOffset, type Ellipsoid } from '../anatomy/primitives';
import { getJointPoint, type Joint } from '../math/basis';
import type { Vector } from '../math/vector';
import { traceEllipse, traceEllipsoid } from '../outline/ellipse';
import { traceHair } from '../outline/hair';
import { getHullPoints, traceHull } from '../outline/hull';
import { projectJoint, projectVector } from './camera';
import { createShape, type FigureView, type Shape } from './shape';

/** The face is darker than the near arm, so that a raised arm stays distinct from it. */
const FACE_SHADE = 0.25;
const NOSE_CORNER_RADIUS = 1.6;
/** The bun's rise toward the crown for each cm that the floor pushes it forward. */
const BUN_RISE_RATIO = 0.9;
/** Cosines toward the camera below which the head hides one ear, and the hair hides both. */
const MIN_EAR_FACING = -0.2;
const MIN_FACE_FACING = -0.8;

/** In world space. The bun slides toward the crown when the head lies on the floor. */
export function getBunPosition(head: Joint): Vector {
  const floorDepth = Math.max(0, BUN_RADIUS - getJointPoint(head, BUN_CENTER).y);
  const forward = BUN_CENTER.forward + floorDepth;
  return getJointPoint(head, createOffset(forward, BUN_CENTER.up + floorDepth * BUN_RISE_RATIO));
}

function getVisibleEars({ basis }: Joint): Ellipsoid[] {
  if (basis.forward.z <= MIN_FACE_FACING) return [];
  return EARS.filter(({ center }) => Math.sign(center.right) * basis.right.z > MIN_EAR_FACING);
}

function traceEllipsoids(head: Joint, ellipsoids: Ellipsoid[]): string {
  return ellipsoids.map(ellipsoid => traceEllipsoid(head, ellipsoid)).join('');
}

export function drawHead({ skeleton, camera }: FigureView): Shape[] {
  const head = projectJoint(camera, skeleton.head);
  const bun = projectVector(camera, getBunPosition(skeleton.head));
  const bunPath = traceEllipse(bun, BUN_RADIUS);
  const isBunInFront = bun.z > head.position.z;
  const nosePath = traceHull(getHullPoints(head, NOSE_HULL), NOSE_CORNER_RADIUS);
  return [
    createShape('hair', isBunInFront ? '' : bunPath),
    createShape('skin', traceEllipsoids(head, HEAD_PARTS) + nosePath, FACE_SHADE),
    createShape('hair', traceHair(head) + (isBunInFront ? bunPath : '')),
    createShape('skin', traceEllipsoids(head, getVisibleEars(head)), FACE_SHADE),
  ];
}
