import { drawFigure } from '../drawing/drawFigure';
import { getFill, type Theme } from '../drawing/theme';
import { getInhalation } from '../motion/breathing';
import { sampleSkeleton } from '../motion/sampleSkeleton';
import type { Scene } from './scene';

/** The `d` and `fill` attributes of one SVG path. */
export type PaintedShape = { path: string; fill: string };

/** Returns the shapes from back to front. Every frame of every scene has the same number of them. */
export function paintFrame(
  { timeline, camera, floor }: Scene,
  seconds: number,
  theme: Theme,
): PaintedShape[] {
  const figure = drawFigure(
    sampleSkeleton(timeline, seconds),
    getInhalation(timeline, seconds),
    camera,
  );
  return [floor, ...figure].map(shape => ({ path: shape.path, fill: getFill(theme, shape) }));
}

export function renderSvg(scene: Scene, seconds: number, theme: Theme, size: number): string {
  const paths = paintFrame(scene, seconds, theme).map(
    ({ path, fill }) => `<path fill="${fill}" d="${path}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${scene.viewBox}">${paths.join('')}</svg>`;
}
