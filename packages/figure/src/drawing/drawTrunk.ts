import { NECK_LENGTH, NECK_PROFILE } from '../anatomy/head';
import { PELVIS, PELVIS_INDEX, TRUNK_SECTIONS, type TrunkSection } from '../anatomy/trunk';
import { buildRings, traceBand, type Hem } from '../outline/band';
import { traceBone } from '../outline/bone';
import { traceEllipsoid } from '../outline/ellipse';
import { projectJoint } from './camera';
import { createShape, type FigureView, type Shape } from './shape';

const NECK_SHADE = 0.6;
const LEVEL_HEM_SEGMENT_COUNT = 4;
const NECKLINE_SEGMENT_COUNT = 10;

// Levels are fractional indices into TRUNK_SECTIONS.
const WAIST_LEVEL = 2.1;
const STRAP_LEVEL = 8.5;
const FRONT_SCOOP = { depth: 1.7, sharpness: 4 };
const BACK_SCOOP = { depth: 0.4, sharpness: 2 };
/** The leggings and the skin continue under the top, so that no gap shows at its hems. */
const WAIST_OVERLAP = 0.3;
const NECKLINE_OVERLAP = 0.4;

function getNecklineLevel(angle: number): number {
  const frontness = Math.cos(angle);
  const { depth, sharpness } = frontness > 0 ? FRONT_SCOOP : BACK_SCOOP;
  return STRAP_LEVEL - depth * frontness ** sharpness;
}

function createLevelHem(level: number): Hem {
  return { getLevel: () => level, segmentCount: LEVEL_HEM_SEGMENT_COUNT };
}

function createNecklineHem(drop: number): Hem {
  return {
    getLevel: angle => getNecklineLevel(angle) - drop,
    segmentCount: NECKLINE_SEGMENT_COUNT,
  };
}

export function drawTrunk(
  { skeleton, camera, spine }: FigureView,
  sections: readonly TrunkSection[],
): Shape[] {
  const rings = buildRings(spine, sections);
  const neck = traceBone(projectJoint(camera, skeleton.neck), NECK_LENGTH, NECK_PROFILE);
  const chest = traceBand(
    rings,
    createNecklineHem(NECKLINE_OVERLAP),
    createLevelHem(TRUNK_SECTIONS.length - 1),
  );
  const hips = traceBand(
    rings,
    createLevelHem(PELVIS_INDEX),
    createLevelHem(WAIST_LEVEL + WAIST_OVERLAP),
  );
  return [
    createShape('skin', neck + chest, NECK_SHADE),
    createShape('leggings', hips + traceEllipsoid(spine[PELVIS_INDEX], PELVIS)),
    createShape('top', traceBand(rings, createLevelHem(WAIST_LEVEL), createNecklineHem(0))),
  ];
}
