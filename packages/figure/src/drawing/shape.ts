import type { Basis, Joint } from '../math/basis';
import { EMPTY_PATH } from '../outline/pathData';
import type { Skeleton } from '../skeleton/types';

export type Material =
  'floor' | 'skin' | 'skinEdge' | 'top' | 'leggings' | 'shoe' | 'sole' | 'hair';

/** One flat SVG path. `shade` runs from 0 (the near-side colour) to 1 (the far-side colour). */
export type Shape = { path: string; material: Material; shade: number };

/** Shapes that keep their order and are depth-sorted together. A greater `depth` is nearer. */
export type Layer = { depth: number; shapes: Shape[] };

/** The input of every drawing function. `spine` is `skeleton.spine` in view space. */
export type FigureView = { skeleton: Skeleton; camera: Basis; spine: Joint[] };

export function createShape(material: Material, path: string, shade = 0): Shape {
  return { path: path || EMPTY_PATH, material, shade };
}
