import type { Basis } from '../math/basis';
import { applyInhalation, getInhaledSections } from '../motion/breathing';
import type { Skeleton } from '../skeleton/types';
import { projectJoint } from './camera';
import { drawArm } from './drawArm';
import { drawHead } from './drawHead';
import { drawLeg } from './drawLeg';
import { drawTrunk } from './drawTrunk';
import type { Layer, Shape } from './shape';

/** Returns the same number of shapes for every pose, ordered from back to front. */
export function drawFigure(exhaledSkeleton: Skeleton, inhalation: number, camera: Basis): Shape[] {
  const skeleton = applyInhalation(exhaledSkeleton, inhalation);
  const view = {
    skeleton,
    camera,
    spine: skeleton.spine.map(joint => projectJoint(camera, joint)),
  };
  const layers: Layer[] = [
    { depth: 0, shapes: [...drawTrunk(view, getInhaledSections(inhalation)), ...drawHead(view)] },
    ...drawArm(view, 'leftArm'),
    ...drawArm(view, 'rightArm'),
    drawLeg(view, 'leftLeg'),
    drawLeg(view, 'rightLeg'),
  ];
  return layers.sort((a, b) => a.depth - b.depth).flatMap(({ shapes }) => shapes);
}
