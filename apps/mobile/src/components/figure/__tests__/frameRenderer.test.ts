import { DARK_THEME, STANDING, paintFrame } from '@repless/figure';
import { getExercise } from '@/catalog';
import { createFrameRenderer, getFrameCount } from '../frameRenderer';

const createRenderer = (animation = getExercise('squat').animation) =>
  createFrameRenderer(animation, 'circle', DARK_THEME);

function renderChunks(renderer) {
  const chunks = [];
  while (!renderer.isComplete()) chunks.push(renderer.renderChunk());
  return chunks;
}

afterEach(() => jest.restoreAllMocks());

describe('createFrameRenderer', () => {
  it('creates the scene in a chunk of its own', () => {
    expect(createRenderer().renderChunk()).toEqual([]);
  });

  it('renders each frame of the loop once, in order', () => {
    const renderer = createRenderer();
    const frames = renderChunks(renderer).flat();
    const scene = renderer.getScene();
    const frameSeconds = scene.timeline.durationSeconds / getFrameCount(scene);
    const expected = Array.from({ length: getFrameCount(scene) }, (_, index) =>
      paintFrame(scene, index * frameSeconds, DARK_THEME),
    );
    expect(frames).toEqual(expected);
  });

  it('renders one frame per chunk when a frame takes the whole time budget', () => {
    let nowMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 10));
    const frameCounts = renderChunks(createRenderer()).map(chunk => chunk.length);
    expect(new Set(frameCounts.slice(1))).toEqual(new Set([1]));
  });

  it('needs no more frames for a ten-minute loop than for a one-minute loop', () => {
    const countFrames = holdSeconds =>
      getFrameCount(
        createRenderer({
          cameraYaw: 0,
          posterIndex: 0,
          keyframes: [{ pose: STANDING, holdSeconds }],
        }).getScene(),
      );
    expect(countFrames(600)).toBe(countFrames(60));
  });
});
