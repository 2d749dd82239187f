export * from './base-poses';
export {
  aimLimb,
  extendPose,
  mirrorPose,
  plantFoot,
  plantForearm,
  plantKnee,
  plantPalm,
  reachTo,
  type FigureAnimation,
  type Keyframe,
  type Limb,
  type Pose,
  type PoseOverride,
} from './pose';
export type { Shape } from './figure';
export {
  SHAPE_COUNT,
  createPosterScene,
  createScene,
  drawFrame,
  paintFrame,
  renderSvg,
  type Framing,
  type PaintedShape,
  type Scene,
} from './scene';
export { DARK_THEME, LIGHT_THEME, getFill, type Theme } from './theme';
export { formatViolation, validateAnimation } from './validation';
