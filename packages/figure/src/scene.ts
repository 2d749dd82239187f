/** Per-exercise constants (timeline, camera, floor, view box) and frame rendering. */
import { PELVIS_INDEX } from './anatomy';
import { compileTimeline, sampleSkeleton, type Timeline } from './animation';
import { createCamera, drawFigure, projectVector, type Shape } from './figure';
import { UNITS_PER_CM, traceEllipse } from './outline';
import { LIMB_NAMES, type FigureAnimation } from './pose';
import { isArm, type Skeleton } from './skeleton';
import { getFill, type Theme } from './theme';
import { createVector, transformPoint, type Frame, type Vector } from './vector';

export type Scene = { timeline: Timeline; camera: Frame; floor: Shape; viewBox: string };

/** Number of shapes that `drawFrame` returns for every frame of every exercise. */
export const SHAPE_COUNT = 20;
const BOUNDS_SAMPLE_COUNT = 16;
const MARGIN = 13;
const MIN_VIEW_SIZE = 155;

function getExtremities(skeleton: Skeleton): Vector[] {
  const points = [
    transformPoint(skeleton.head.position, skeleton.head.frame, -4, 10, 0),
    ...skeleton.spine.map(joint => joint.position),
  ];
  const pelvis = skeleton.spine[PELVIS_INDEX];
  for (const offset of [-12, 12])
    points.push(transformPoint(pelvis.position, pelvis.frame, -4, 0, offset));
  for (const name of LIMB_NAMES) {
    const { middle, end } = skeleton[name];
    points.push(
      middle.position,
      end.position,
      transformPoint(end.position, end.frame, isArm(name) ? 0 : 17, isArm(name) ? -15 : -6, 0),
    );
  }
  return points;
}

function getRange(points: Vector[], axis: keyof Vector) {
  const values = points.map(point => point[axis]),
    min = Math.min(...values),
    max = Math.max(...values);
  return { min, max, center: (min + max) / 2, size: max - min };
}

export type Framing = 'square' | 'circle';

export function createScene(exercise: FigureAnimation, framing: Framing = 'square'): Scene {
  const timeline = compileTimeline(exercise),
    camera = createCamera(exercise.cameraYaw);
  const times = timeline.segments.map(segment => segment.startSeconds);
  for (let index = 0; index < BOUNDS_SAMPLE_COUNT; index++)
    times.push((timeline.durationSeconds * index) / BOUNDS_SAMPLE_COUNT);
  const points = times.flatMap(seconds => getExtremities(sampleSkeleton(timeline, seconds)));

  const footprint = points
    .filter(point => point.y < 16)
    .map(({ x, z }) => projectVector(camera, createVector(x, 0, z)));
  const floorX = getRange(footprint, 'x'),
    floorY = getRange(footprint, 'y');
  const radiusX = Math.max(40, floorX.size * 0.54 + 14);
  const requiredRadiiY = footprint.map(
    ({ x, y }) =>
      (Math.abs(y - floorY.center) + 2.5) / Math.sqrt(1 - ((x - floorX.center) / radiusX) ** 2),
  );
  const radiusY = Math.max(7, ...requiredRadiiY);
  const floor: Shape = {
    material: 'floor',
    shade: 0,
    path: traceEllipse({ x: floorX.center, y: floorY.center }, radiusX, radiusY),
  };

  const projected = points.map(point => projectVector(camera, point));
  for (const sign of [-1, 1])
    projected.push(createVector(floorX.center + sign * (radiusX - 6), floorY.center, 0));
  const rangeX = getRange(projected, 'x'),
    rangeY = getRange(projected, 'y');
  const extent =
    framing === 'square'
      ? Math.max(rangeX.size, rangeY.size)
      : 2 *
        Math.max(...projected.map(({ x, y }) => Math.hypot(x - rangeX.center, y - rangeY.center)));
  const size = Math.max(MIN_VIEW_SIZE, extent + 2 * MARGIN);
  const viewBox = [rangeX.center - size / 2, -rangeY.center - size / 2, size, size]
    .map(value => Math.round(value * UNITS_PER_CM))
    .join(' ');
  return { timeline, camera, floor, viewBox };
}

/** Scene of the poster keyframe alone, cropped to that pose, for thumbnails and stills. */
export const createPosterScene = (exercise: FigureAnimation, framing?: Framing): Scene =>
  createScene(
    {
      ...exercise,
      keyframes: [{ pose: exercise.keyframes[exercise.posterIndex].pose }],
    },
    framing,
  );

export const drawFrame = (scene: Scene, seconds: number): Shape[] => [
  scene.floor,
  ...drawFigure(sampleSkeleton(scene.timeline, seconds), scene.camera),
];

export function renderSvg(scene: Scene, seconds: number, theme: Theme, size = 280): string {
  const paths = drawFrame(scene, seconds).map(
    ({ path, material, shade }) => `<path fill="${getFill(theme, material, shade)}" d="${path}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${scene.viewBox}">${paths.join('')}</svg>`;
}

export type PaintedShape = { path: string; fill: string };

export const paintFrame = (scene: Scene, seconds: number, theme: Theme): PaintedShape[] =>
  drawFrame(scene, seconds).map(({ path, material, shade }) => ({
    path,
    fill: getFill(theme, material, shade),
  }));
