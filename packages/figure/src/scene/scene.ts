/** Everything that stays constant during an animation: timeline, camera, floor and view box. */
import type { FigureAnimation } from '../authoring/types';
import { createCamera, projectVector } from '../drawing/camera';
import { createShape, type Shape } from '../drawing/shape';
import type { Basis } from '../math/basis';
import type { Point } from '../math/vector';
import { sampleSkeleton } from '../motion/sampleSkeleton';
import { compileTimeline, type Timeline } from '../motion/timeline';
import { traceEllipse } from '../outline/ellipse';
import { PATH_UNITS_PER_CM } from '../outline/pathData';
import { getMotionSpheres, getSkeletonSpheres, type Sphere } from './boundingSpheres';
import { getBoundingBox, getEnclosingCircle, type Disc } from './bounds';
import { fitFloor, getFloorOutline } from './floor';

export type Scene = { timeline: Timeline; camera: Basis; floor: Shape; viewBox: string };

/** The view box is always square. With 'circle', the drawing stays inside its inscribed circle. */
export type Framing = 'square' | 'circle';

/** In cm. `minSize` keeps a compact pose from being magnified out of scale with the others. */
type Crop = { margin: number; minSize: number; floorPadding: number };

/** `minSize` is the size that a standing figure needs. */
const ANIMATION_CROP: Crop = { margin: 5, minSize: 190, floorPadding: 12 };
/** A circular poster replaces the animation under reduced motion, so it has the same scale. */
const POSTER_CROPS: Record<Framing, Crop> = {
  square: { margin: 2, minSize: 115, floorPadding: 2 },
  circle: ANIMATION_CROP,
};

/** A pose with a greater ratio of width to height would be a thin line in a square thumbnail. */
const MAX_POSTER_ASPECT_RATIO = 2.6;
/** Such a poster is turned and seen from above, which shortens the body and shows its width. */
const FLAT_POSTER_YAW = 30;
const FLAT_POSTER_PITCH = 12;

function projectSpheres(spheres: Sphere[], camera: Basis): Disc[] {
  return spheres.map(({ center, radius }) => {
    const { x, y } = projectVector(camera, center);
    return { x, y, radius };
  });
}

function getBoundingSquare(discs: Disc[], framing: Framing): { center: Point; size: number } {
  if (framing === 'circle') {
    const circle = getEnclosingCircle(discs);
    return { center: circle, size: 2 * circle.radius };
  }
  const { center, width, height } = getBoundingBox(discs);
  return { center, size: Math.max(width, height) };
}

function fitViewBox(discs: Disc[], framing: Framing, { margin, minSize }: Crop): string {
  const { center, size: contentSize } = getBoundingSquare(discs, framing);
  const size = Math.max(minSize, contentSize + 2 * margin);
  return [center.x - size / 2, -center.y - size / 2, size, size]
    .map(value => Math.round(value * PATH_UNITS_PER_CM))
    .join(' ');
}

function frameSpheres(
  spheres: Sphere[],
  camera: Basis,
  framing: Framing,
  crop: Crop,
): Omit<Scene, 'timeline'> {
  const floor = fitFloor(spheres, camera, crop.floorPadding);
  const discs = [...projectSpheres(spheres, camera), ...getFloorOutline(floor)];
  return {
    camera,
    floor: createShape('floor', traceEllipse(floor.center, floor.radiusX, floor.radiusY)),
    viewBox: fitViewBox(discs, framing, crop),
  };
}

function createPosterCamera(spheres: Sphere[], { cameraYaw, cameraPitch }: FigureAnimation): Basis {
  const camera = createCamera(cameraYaw, cameraPitch);
  const { width, height } = getBoundingBox(projectSpheres(spheres, camera));
  if (width / height <= MAX_POSTER_ASPECT_RATIO) return camera;
  const isSideView = Math.abs(cameraYaw) < FLAT_POSTER_YAW;
  return createCamera(isSideView ? FLAT_POSTER_YAW : cameraYaw, cameraPitch ?? FLAT_POSTER_PITCH);
}

/** Frames the whole loop of `animation`. */
export function createScene(animation: FigureAnimation, framing: Framing = 'square'): Scene {
  const timeline = compileTimeline(animation);
  const camera = createCamera(animation.cameraYaw, animation.cameraPitch);
  return { timeline, ...frameSpheres(getMotionSpheres(timeline), camera, framing, ANIMATION_CROP) };
}

/** Frames the poster keyframe alone. Draw it at 0 seconds. */
export function createPosterScene(animation: FigureAnimation, framing: Framing = 'square'): Scene {
  const { pose } = animation.keyframes[animation.posterIndex];
  const timeline = compileTimeline({ ...animation, keyframes: [{ pose }] });
  const spheres = getSkeletonSpheres(sampleSkeleton(timeline, 0));
  const camera = createPosterCamera(spheres, animation);
  return { timeline, ...frameSpheres(spheres, camera, framing, POSTER_CROPS[framing]) };
}
