import { getRandomBytes, getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

const UUID_BYTE_COUNT = 16;

export type RandomSource = { createId: () => string; createSeed: () => number };

export function createRandomSource(): RandomSource {
  return {
    createId: () => createUuid({ random: getRandomBytes(UUID_BYTE_COUNT) }),
    createSeed: () => getRandomValues(new Uint32Array(1))[0],
  };
}
