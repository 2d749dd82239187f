import { LEG_BONES } from '../anatomy/bones';
import {
  ANKLE_PROFILE,
  BALL_OF_FOOT,
  CALF_PROFILE,
  SHOE_HULL,
  SOLE_HULL,
  THIGH_PROFILE,
  TOE_BASE_HULL,
  TOE_HULL,
  TOE_LENGTH,
  TOE_SOLE_BASE_HULL,
  TOE_SOLE_HULL,
} from '../anatomy/leg';
import type { Hull } from '../anatomy/primitives';
import type { LimbName } from '../authoring/types';
import { getJointPoint, pitchBasis, type Joint } from '../math/basis';
import { RADIANS_PER_DEGREE, clamp, lerp } from '../math/scalar';
import { lerpVector } from '../math/vector';
import { traceBone } from '../outline/bone';
import { getHullPoints, traceHull } from '../outline/hull';
import { projectJoint } from './camera';
import { LIMB_PROBE_FRACTION, getLayerDepth } from './depth';
import { getFrontalWeight, getLegShade } from './shading';
import { createShape, type FigureView, type Layer } from './shape';

type ShoePart = { body: Hull; cornerRadius: number; toeBase: Hull; toeTip: Hull };

const SOLE: ShoePart = {
  body: SOLE_HULL,
  cornerRadius: 1.5,
  toeBase: TOE_SOLE_BASE_HULL,
  toeTip: TOE_SOLE_HULL,
};
const UPPER: ShoePart = {
  body: SHOE_HULL,
  cornerRadius: 1.6,
  toeBase: TOE_BASE_HULL,
  toeTip: TOE_HULL,
};
const TOE_CORNER_RADIUS = 2;
/** Below this vertical component of its up axis, a foot rests on the instep and the toe is straight. */
const MIN_FLEXING_FOOT_UPRIGHTNESS = -0.3;

/** In world space. The toe rotates about the ball of the foot to stay above the floor. */
function getToeJoint(ankle: Joint): Joint {
  const { basis } = ankle;
  const position = getJointPoint(ankle, BALL_OF_FOOT);
  if (basis.up.y <= MIN_FLEXING_FOOT_UPRIGHTNESS) return { position, basis };
  const footPitch = Math.asin(clamp(-basis.forward.y, -1, 1));
  const maxToePitch = Math.asin(clamp(position.y / TOE_LENGTH, 0, 1));
  const flexion = Math.max(0, footPitch - maxToePitch) / RADIANS_PER_DEGREE;
  return { position, basis: pitchBasis(basis, -flexion) };
}

function traceShoePart(ankle: Joint, toe: Joint, part: ShoePart): string {
  const toePoints = [...getHullPoints(ankle, part.toeBase), ...getHullPoints(toe, part.toeTip)];
  return (
    traceHull(getHullPoints(ankle, part.body), part.cornerRadius) +
    traceHull(toePoints, TOE_CORNER_RADIUS)
  );
}

/** Frontal views sort a leg by its knee instead of its hip, which orders crossed legs correctly. */
function getLegDepth(view: FigureView, hip: Joint, knee: Joint): number {
  const probeFraction = lerp(LIMB_PROBE_FRACTION, 1, getFrontalWeight(view));
  return getLayerDepth(view.spine, lerpVector(hip.position, knee.position, probeFraction));
}

export function drawLeg(view: FigureView, name: LimbName): Layer {
  const { root, middle, end } = view.skeleton[name];
  const hip = projectJoint(view.camera, root);
  const knee = projectJoint(view.camera, middle);
  const ankle = projectJoint(view.camera, end);
  const toe = projectJoint(view.camera, getToeJoint(end));
  const shade = getLegShade(view, name);
  const thighPath = traceBone(hip, LEG_BONES.upperLength, THIGH_PROFILE);
  const calfPath = traceBone(knee, LEG_BONES.lowerLength, CALF_PROFILE, 'flat');
  return {
    depth: getLegDepth(view, hip, knee),
    shapes: [
      createShape('skin', traceBone(knee, LEG_BONES.lowerLength, ANKLE_PROFILE), shade),
      createShape('sole', traceShoePart(ankle, toe, SOLE), shade),
      createShape('shoe', traceShoePart(ankle, toe, UPPER), shade),
      createShape('leggings', thighPath + calfPath, shade),
    ],
  };
}
