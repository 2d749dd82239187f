export * from './authoring/basePoses';
export * from './authoring/limbBuilders';
export * from './authoring/poseBuilders';
export type { FigureAnimation, Keyframe, Limb, Pose } from './authoring/types';
export { DARK_THEME, LIGHT_THEME, type Theme } from './drawing/theme';
export { getTransitionSeconds } from './motion/timeline';
export { paintFrame, renderSvg, type PaintedShape } from './scene/paintFrame';
export { createPosterScene, createScene, type Framing, type Scene } from './scene/scene';
export { formatViolation, validateAnimation } from './validation/validateAnimation';
