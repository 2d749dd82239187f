/** Projects a skeleton and returns its shapes in back-to-front order. */
import * as anatomy from './anatomy';
import {
  getHullPoints,
  traceBone,
  traceEllipse,
  traceEllipsoid,
  traceHull,
  traceRoundedHull,
} from './outline';
import { LIMB_NAMES, type LimbName } from './pose';
import {
  getParentJoint,
  getSideSign,
  isArm,
  type Joint,
  type Skeleton,
  type SolvedLimb,
} from './skeleton';
import type { Material } from './theme';
import { buildRings, traceBand, traceHair } from './trunk-outline';
import {
  RADIANS,
  WORLD_FRAME,
  addScaled,
  clamp,
  createFrame,
  createVector,
  dot,
  getLength,
  lerp,
  lerpVector,
  normalize,
  pitchFrame,
  rollFrame,
  subtract,
  transformPoint,
  yawFrame,
  type Frame,
  type Vector,
} from './vector';

export type Shape = { path: string; material: Material; shade: number };
type Layer = { depth: number; shapes: Shape[] };

const CAMERA_PITCH = 9;
/** The face and neck are darker than the near arm, so that a raised arm stays distinct from them. */
const FACE_SHADE = 0.25;
const NECK_SHADE = 0.6;
const WAIST_LEVEL = 2.1;
/** Depth offset that separates layers in front of the trunk from layers behind it. */
const TRUNK_DEPTH_OFFSET = 1000;
/** Keeps both shoulders behind the top in front views. */
const SHOULDER_DEPTH_THRESHOLD = 5;
const TRUNK_SCREEN_RADIUS = 15;

export const createCamera = (yaw: number): Frame =>
  rollFrame(yawFrame(WORLD_FRAME, -yaw), -CAMERA_PITCH);
export const projectVector = (camera: Frame, vector: Vector) =>
  createVector(dot(vector, camera.forward), dot(vector, camera.up), dot(vector, camera.right));

function projectJoint(camera: Frame, { position, frame }: Joint): Joint {
  return {
    position: projectVector(camera, position),
    frame: {
      forward: projectVector(camera, frame.forward),
      up: projectVector(camera, frame.up),
      right: projectVector(camera, frame.right),
    },
  };
}

const createShape = (material: Material, shade: number, path: string): Shape => ({
  path: path || 'M0 0',
  material,
  shade,
});
const getNecklineLevel = (angle: number) =>
  8.5 - 1.7 * Math.max(0, Math.cos(angle)) ** 4 - 0.4 * Math.max(0, -Math.cos(angle)) ** 2;

/** Centre of the hair bun in world space. It moves toward the crown when the head lies on the floor. */
function getBunPosition({ position, frame }: Joint): Vector {
  const penetration = Math.max(
    0,
    anatomy.BUN_RADIUS - transformPoint(position, frame, -11.8, 6.6, 0).y,
  );
  return transformPoint(position, frame, -11.8 + penetration, 6.6 + penetration * 0.9, 0);
}

function drawTrunk(skeleton: Skeleton, camera: Frame, spine: Joint[]): Shape[] {
  const rings = buildRings(spine),
    neck = projectJoint(camera, skeleton.neck),
    head = projectJoint(camera, skeleton.head);
  const bun = projectVector(camera, getBunPosition(skeleton.head));
  const isBunInFront = bun.z > head.position.z;
  const bunPath = traceEllipse(bun, anatomy.BUN_RADIUS);
  const visibleEars = anatomy.EARS.filter(
    ({ center }) => Math.sign(center[2]) * head.frame.right.z > -0.2 && head.frame.forward.z > -0.8,
  );
  const traceHeadParts = (parts: anatomy.Ellipsoid[]) =>
    parts.map(part => traceEllipsoid(head, part)).join('');
  return [
    createShape(
      'skin',
      NECK_SHADE,
      traceBone(neck, anatomy.NECK_LENGTH, anatomy.NECK_PROFILE) +
        traceBand(
          rings,
          angle => getNecklineLevel(angle) - 0.4,
          () => rings.length - 1,
          10,
          4,
        ),
    ),
    createShape(
      'leggings',
      0,
      traceBand(
        rings,
        () => 0,
        () => WAIST_LEVEL + 0.3,
      ) + traceEllipsoid(spine[anatomy.PELVIS_INDEX], anatomy.PELVIS),
    ),
    createShape(
      'top',
      0,
      traceBand(rings, () => WAIST_LEVEL, getNecklineLevel, 4, 10),
    ),
    createShape('hair', 0, isBunInFront ? '' : bunPath),
    createShape(
      'skin',
      FACE_SHADE,
      traceHeadParts(anatomy.HEAD_PARTS) + traceHull(head, anatomy.NOSE_HULL, 1.6),
    ),
    createShape('hair', 0, traceHair(head) + (isBunInFront ? bunPath : '')),
    createShape('skin', FACE_SHADE, traceHeadParts(visibleEars)),
  ];
}

/** The toe rotates about the ball of the foot to stay above the floor. */
function getToeJoint({ position, frame }: Joint): Joint {
  const ball = transformPoint(position, frame, anatomy.BALL.forward, anatomy.BALL.up, 0);
  const footPitch = Math.asin(clamp(-frame.forward.y, -1, 1)),
    maxPitch = Math.asin(clamp(ball.y / anatomy.TOE_LENGTH, 0, 1));
  const flexion = frame.up.y > -0.3 ? Math.max(0, footPitch - maxPitch) : 0;
  return { position: ball, frame: pitchFrame(frame, -flexion / RADIANS) };
}

function drawLeg(camera: Frame, limb: SolvedLimb, shade: number): Shape[] {
  const [hip, knee, ankle, toe] = [limb.root, limb.middle, limb.end, getToeJoint(limb.end)].map(
    joint => projectJoint(camera, joint),
  );
  const { upperLength, lowerLength } = anatomy.LEG;
  const traceToe = (base: anatomy.Hull, tip: anatomy.Hull) =>
    traceRoundedHull([...getHullPoints(ankle, base), ...getHullPoints(toe, tip)], 2);
  return [
    createShape('skin', shade, traceBone(knee, lowerLength, anatomy.ANKLE_PROFILE)),
    createShape(
      'sole',
      shade,
      traceHull(ankle, anatomy.SOLE_HULL, 1.5) +
        traceToe(anatomy.TOE_SOLE_BASE_HULL, anatomy.TOE_SOLE_HULL),
    ),
    createShape(
      'shoe',
      shade,
      traceHull(ankle, anatomy.SHOE_HULL, 1.6) + traceToe(anatomy.TOE_BASE_HULL, anatomy.TOE_HULL),
    ),
    createShape(
      'leggings',
      shade,
      traceBone(hip, upperLength, anatomy.THIGH_PROFILE) +
        traceBone(knee, lowerLength, anatomy.CALF_PROFILE, true),
    ),
  ];
}

/** Draws the shoulder elevated when the arm is raised. The offset is visual only; IK uses the fixed root. */
function traceUpperArm(
  shoulder: Joint,
  elbow: Joint,
  neckBase: Joint,
  isBehindTrunk: boolean,
): string {
  const elevation = clamp(0.3 - dot(shoulder.frame.up, neckBase.frame.up), 0, 1) * 3.5;
  const position = addScaled(shoulder.position, neckBase.frame.up, elevation);
  const traceTo = (end: Vector, right: Vector, profile: anatomy.Profile) => {
    const bone = subtract(position, end);
    return traceBone(
      { position, frame: createFrame(normalize(bone), right) },
      getLength(bone),
      profile,
    );
  };
  // The trapezius fills the gap between the deltoid and the top. In front of the trunk it would cover the strap.
  const trapezius = isBehindTrunk
    ? traceTo(
        transformPoint(neckBase.position, neckBase.frame, -1.2, -1.2 - 1.5 * elevation, 0),
        neckBase.frame.forward,
        anatomy.TRAPEZIUS_PROFILE,
      )
    : '';
  return traceTo(elbow.position, shoulder.frame.right, anatomy.UPPER_ARM_PROFILE) + trapezius;
}

function traceForearm(elbow: Joint, wrist: Joint, grip: number): string {
  const thumb = {
    position: transformPoint(wrist.position, wrist.frame, 1, -3, 0),
    frame: pitchFrame(wrist.frame, lerp(-34, -28, grip)),
  };
  const handProfile =
    grip === 0
      ? anatomy.HAND_PROFILE
      : anatomy.HAND_PROFILE.map(
          (section, index) =>
            section.map((value, field) =>
              lerp(value, anatomy.FIST_PROFILE[index][field], grip),
            ) as [number, number, number, number],
        );
  return (
    traceBone(elbow, anatomy.ARM.lowerLength, anatomy.FOREARM_PROFILE) +
    traceBone(wrist, anatomy.HAND_LENGTH, handProfile) +
    traceBone(thumb, lerp(6.5, 4.5, grip), anatomy.THUMB_PROFILE)
  );
}

/** Spine point nearest to `probe` on screen. The trunk centre is not a usable depth reference in horizontal poses. */
function findNearestSpinePoint(spine: Joint[], probe: Vector): { depth: number; distance: number } {
  let nearest = { depth: 0, distance: Infinity };
  for (const { position } of spine) {
    const distance = Math.hypot(position.x - probe.x, position.y - probe.y);
    if (distance < nearest.distance) nearest = { depth: position.z, distance };
  }
  return nearest;
}

function getLayerDepth(spine: Joint[], probe: Vector, threshold = 0): number {
  return (
    probe.z +
    (probe.z > findNearestSpinePoint(spine, probe).depth + threshold
      ? TRUNK_DEPTH_OFFSET
      : -TRUNK_DEPTH_OFFSET)
  );
}

/** 1 when the camera faces the front or back of an upright pelvis, 0 in side and three-quarter views. */
const getFrontalWeight = ({ frame }: Joint) =>
  clamp((0.6 - Math.hypot(frame.right.z, frame.right.y)) / 0.15, 0, 1);

/** 1 for a limb on the far side, 0.35 for the lower side when side-lying. In frontal views the rear leg is shaded. */
function getLimbShade(
  skeleton: Skeleton,
  camera: Frame,
  name: LimbName,
  frontalWeight: number,
): number {
  const { right } = getParentJoint(skeleton, name).frame,
    side = getSideSign(name);
  const sideShade = Math.max(
    clamp((-side * dot(right, camera.right) - 0.25) / 0.55, 0, 1),
    clamp((-side * right.y - 0.5) * 2, 0, 0.35),
  );
  const setback =
    side * (skeleton.leftLeg.end.position.x - skeleton.rightLeg.end.position.x) * camera.right.x;
  return lerp(sideShade, clamp((setback - 10) / 50, 0, 0.8), frontalWeight);
}

export function drawFigure(skeleton: Skeleton, camera: Frame): Shape[] {
  const spine = skeleton.spine.map(joint => projectJoint(camera, joint));
  const layers: Layer[] = [{ depth: 0, shapes: drawTrunk(skeleton, camera, spine) }];
  for (const name of LIMB_NAMES) {
    const frontalWeight = isArm(name) ? 0 : getFrontalWeight(spine[anatomy.PELVIS_INDEX]);
    const limb = skeleton[name],
      shade = getLimbShade(skeleton, camera, name, frontalWeight);
    // Frontal views sort legs by the knee instead of the hip, which orders crossed legs correctly.
    const probe = lerpVector(limb.root.position, limb.middle.position, lerp(0.2, 1, frontalWeight));
    const depth = getLayerDepth(
      spine,
      projectVector(camera, probe),
      isArm(name) ? SHOULDER_DEPTH_THRESHOLD : 0,
    );
    if (isArm(name)) {
      const [shoulder, elbow, wrist] = [limb.root, limb.middle, limb.end].map(joint =>
        projectJoint(camera, joint),
      );
      // An elbow that covers the trunk brings the upper arm forward; otherwise the forearm appears detached.
      const isElbowOverTrunk =
        findNearestSpinePoint(spine, elbow.position).distance < TRUNK_SCREEN_RADIUS;
      const upperArmDepth = isElbowOverTrunk
        ? Math.max(depth, getLayerDepth(spine, elbow.position))
        : depth;
      layers.push(
        {
          depth: upperArmDepth,
          shapes: [
            createShape(
              'skin',
              shade,
              traceUpperArm(shoulder, elbow, spine[anatomy.NECK_INDEX], upperArmDepth < 0),
            ),
          ],
        },
        {
          depth: getLayerDepth(spine, wrist.position),
          shapes: [
            createShape(
              'skin',
              shade,
              traceForearm(elbow, wrist, limb.isPlanted ? 0 : skeleton.grip),
            ),
          ],
        },
      );
    } else {
      layers.push({ depth, shapes: drawLeg(camera, limb, shade) });
    }
  }
  return layers.sort((a, b) => a.depth - b.depth).flatMap(layer => layer.shapes);
}
