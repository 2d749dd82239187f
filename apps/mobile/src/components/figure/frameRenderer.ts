import {
  createScene,
  paintFrame,
  type FigureAnimation,
  type Framing,
  type PaintedShape,
  type Scene,
  type Theme,
} from '@repless/figure';

export type FigureFrame = PaintedShape[];

/** Paints the loop of one animation a few frames at a time. It retains no frames. */
export type FrameRenderer = {
  getScene: () => Scene;
  isComplete: () => boolean;
  /** Returns the frames that follow the previous chunk. A call that has to create the scene returns none. */
  renderChunk: () => FigureFrame[];
};

const FRAMES_PER_SECOND = 30;
/** Bounds a loop to about 4 MB of path data; a longer loop gets a lower frame rate. */
const MAX_FRAME_COUNT = 360;
/** Leaves most of a 16 ms display frame for the last frame's overrun and for other work. */
const CHUNK_BUDGET_MS = 5;

export function getFrameCount(scene: Scene): number {
  return Math.min(MAX_FRAME_COUNT, Math.ceil(scene.timeline.durationSeconds * FRAMES_PER_SECOND));
}

export function createFrameRenderer(
  animation: FigureAnimation,
  framing: Framing,
  theme: Theme,
): FrameRenderer {
  let scene: Scene | undefined;
  let frameIndex = 0;

  const getScene = (): Scene => (scene ??= createScene(animation, framing));
  const isComplete = (): boolean => scene !== undefined && frameIndex === getFrameCount(scene);

  function renderChunk(): FigureFrame[] {
    if (!scene) {
      getScene();
      return [];
    }
    const deadlineMs = performance.now() + CHUNK_BUDGET_MS;
    const frameSeconds = scene.timeline.durationSeconds / getFrameCount(scene);
    const frames: FigureFrame[] = [];
    while (!isComplete()) {
      frames.push(paintFrame(scene, frameIndex * frameSeconds, theme));
      frameIndex += 1;
      if (performance.now() >= deadlineMs) break;
    }
    return frames;
  }

  return { getScene, isComplete, renderChunk };
}
