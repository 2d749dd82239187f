import { gzipSync } from 'node:zlib';
import {
  LIGHT_THEME,
  createPosterScene,
  formatViolation,
  renderSvg,
  validateAnimation,
} from '@repless/figure';
import { EXERCISES } from '..';

const MAX_POSE_DATA_BYTES = 2000;

/** Returns each group of two or more ids whose animations have the same key. */
function findIdsWithEqualKey(getKey) {
  const idsByKey = new Map();
  for (const { id, animation } of EXERCISES) {
    const key = getKey(animation);
    idsByKey.set(key, [...(idsByKey.get(key) ?? []), id]);
  }
  return [...idsByKey.values()].filter(ids => ids.length > 1);
}

/** Ignores the order, repetition and timing of the keyframes, and the camera. */
const serializePoseSet = ({ keyframes }) =>
  [...new Set(keyframes.map(({ pose }) => JSON.stringify(pose)))].sort().join();

describe('the animations', () => {
  it.each(EXERCISES.map(({ id, animation }) => [id, animation]))(
    'pass the validator: %s',
    (_, animation) => {
      expect(validateAnimation(animation).map(formatViolation)).toEqual([]);
    },
  );

  it('never share a set of poses', () => {
    expect(findIdsWithEqualKey(serializePoseSet)).toEqual([]);
  });

  it('never share a thumbnail', () => {
    const renderThumbnail = animation =>
      renderSvg(createPosterScene(animation), 0, LIGHT_THEME, 56);
    expect(findIdsWithEqualKey(renderThumbnail)).toEqual([]);
  });

  // The JSON repeats every inherited and mirrored field, which the source stores once.
  it('each take under 2 kB as gzipped JSON with all poses expanded', () => {
    const oversized = EXERCISES.filter(
      ({ animation }) => gzipSync(JSON.stringify(animation)).length >= MAX_POSE_DATA_BYTES,
    );
    expect(oversized.map(({ id }) => id)).toEqual([]);
  });
});
