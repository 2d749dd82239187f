import { projectVector } from '../drawing/camera';
import type { Basis } from '../math/basis';
import { clamp } from '../math/scalar';
import type { Point } from '../math/vector';
import type { Sphere } from './boundingSpheres';
import { getBoundingBox, type Disc } from './bounds';

/** The elliptical shadow under the figure, in view space. */
export type Floor = { center: Point; radiusX: number; radiusY: number };

/** A sphere with less clearance is part of the footprint. From above, hovering limbs count too. */
const MAX_FOOTPRINT_CLEARANCE = { lowCamera: 10, highCamera: 24 };
const MIN_RADIUS_X = 40;
const MIN_RADIUS_Y = 7;
/** From a low camera, a rounder ellipse would no longer read as lying flat. */
const LOW_CAMERA_ASPECT_RATIO = 0.28;
const MIN_HIGH_CAMERA_PITCH_SINE = 0.4;
const RADIUS_X_PER_FOOTPRINT_WIDTH = 0.54;
const VERTICAL_PADDING = 2.5;
const OUTLINE_POINT_COUNT = 16;

function getFootprint(spheres: Sphere[], camera: Basis): Disc[] {
  const getClearance = ({ center, radius }: Sphere): number => center.y - radius;
  const lowestClearance = Math.max(0, Math.min(...spheres.map(getClearance)));
  const { lowCamera, highCamera } = MAX_FOOTPRINT_CLEARANCE;
  const maxClearance = camera.right.y < MIN_HIGH_CAMERA_PITCH_SINE ? lowCamera : highCamera;
  return spheres
    .filter(sphere => getClearance(sphere) < lowestClearance + maxClearance)
    .map(({ center }) => {
      const { x, y } = projectVector(camera, { x: center.x, y: 0, z: center.z });
      return { x, y, radius: 0 };
    });
}

/** Covers the part of the floor that `spheres` touch, with `padding` cm to spare at each side. */
export function fitFloor(spheres: Sphere[], camera: Basis, padding: number): Floor {
  const footprint = getFootprint(spheres, camera);
  const { center, width } = getBoundingBox(footprint);
  const radiusX = Math.max(MIN_RADIUS_X, width * RADIUS_X_PER_FOOTPRINT_WIDTH + padding);
  const requiredRadiiY = footprint.map(({ x, y }) => {
    const heightFraction = Math.sqrt(1 - ((x - center.x) / radiusX) ** 2);
    return (Math.abs(y - center.y) + VERTICAL_PADDING) / heightFraction;
  });
  // A circle on the floor projects to an ellipse whose aspect ratio is the sine of the camera pitch.
  const maxAspectRatio = Math.max(LOW_CAMERA_ASPECT_RATIO, camera.right.y);
  const radiusY = clamp(Math.max(...requiredRadiiY), MIN_RADIUS_Y, radiusX * maxAspectRatio);
  return { center, radiusX, radiusY };
}

export function getFloorOutline({ center, radiusX, radiusY }: Floor): Disc[] {
  return Array.from({ length: OUTLINE_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / OUTLINE_POINT_COUNT;
    return {
      x: center.x + radiusX * Math.cos(angle),
      y: center.y + radiusY * Math.sin(angle),
      radius: 0,
    };
  });
}
